import type { ReactNode } from "react";
import { View } from "react-native";

import { StoreNotice } from "@/components/premium/store-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RetryNotice } from "@/components/ui/retry-notice";
import { usePrice, type useStoreRequest } from "@/hooks/use-billing";
import { premiumText } from "@/i18n/en/premium";

export function PurchaseControls({
  storeRequest,
}: {
  storeRequest: ReturnType<typeof useStoreRequest>;
}): ReactNode {
  const { data: price, isPending: isPriceLoading, isError: isUnreachable, refetch } = usePrice();
  const pendingRequest = storeRequest.isPending ? storeRequest.input : undefined;
  const isNoticeRedundant = isUnreachable && storeRequest.result?.status === "unknown";

  function getBuyLabel(): string {
    if (pendingRequest === "buy") {
      return premiumText.buying;
    }
    if (isPriceLoading) {
      return premiumText.loadingPrice;
    }
    return price === undefined ? premiumText.buy : premiumText.formatBuy(price);
  }

  return (
    <>
      {isUnreachable && (
        <RetryNotice message={premiumText.outcomes.unreachable} onRetry={refetch} />
      )}
      {!isNoticeRedundant && <StoreNotice storeRequest={storeRequest} />}
      <Button
        label={getBuyLabel()}
        isBusy={isPriceLoading || pendingRequest === "buy"}
        isDisabled={isUnreachable || pendingRequest === "restore"}
        onPress={() => storeRequest.run("buy")}
      />
      <View>
        <AppText variant="caption" className="text-center">
          {premiumText.oneTime}
        </AppText>
        <Button
          variant="text"
          label={premiumText.restore}
          isBusy={pendingRequest === "restore"}
          isDisabled={pendingRequest === "buy"}
          onPress={() => storeRequest.run("restore")}
        />
      </View>
    </>
  );
}
