import type { ReactNode } from "react";
import { View } from "react-native";

import { BenefitList } from "@/components/premium/benefit-list";
import { FittedSphere } from "@/components/premium/fitted-sphere";
import { PurchaseControls } from "@/components/premium/purchase-controls";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { useStoreRequest } from "@/hooks/use-billing";
import { useCloseScreen, useCloseScreenWhen } from "@/hooks/use-close-screen";
import { useIsPremium } from "@/hooks/use-premium";
import { useRouteParam } from "@/hooks/use-route-param";
import { premiumText } from "@/i18n/en/premium";
import { paywallReasonSchema } from "@/types/premium";

export default function PaywallScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const reason = useRouteParam("reason", paywallReasonSchema.optional());
  const isPremium = useIsPremium();
  const storeRequest = useStoreRequest();
  useCloseScreenWhen(storeRequest.result?.status === "owned");

  if (reason === null) {
    return <NotFoundScreen />;
  }
  const offerText = {
    title: premiumText.title,
    message: reason ? premiumText.reasons[reason] : premiumText.defaultReason,
  };
  const { title, message } = isPremium ? premiumText.owned : offerText;

  return (
    <StackScreen exit="close">
      <ScrollBody>
        <FittedSphere />
        <View className="-mt-3.5 items-center gap-1">
          <AppText variant="overline">{premiumText.overline}</AppText>
          <AppText role="heading" variant="title" className="text-center">
            {title}
          </AppText>
          <AppText className="text-center">{message}</AppText>
        </View>
        <BenefitList />
        {!isPremium && (
          <AppText variant="caption" className="text-center">
            {premiumText.alwaysFree}
          </AppText>
        )}
      </ScrollBody>
      <ScreenFooter>
        {isPremium ? (
          <Button label={premiumText.owned.action} onPress={closeScreen} />
        ) : (
          <PurchaseControls storeRequest={storeRequest} />
        )}
      </ScreenFooter>
    </StackScreen>
  );
}
