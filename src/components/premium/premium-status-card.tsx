import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { RetryNotice } from "@/components/ui/retry-notice";
import { Sphere } from "@/components/ui/sphere";
import { openPaywall } from "@/hooks/navigation";
import { useEntitlement, useIsPremium } from "@/hooks/use-premium";
import { premiumText } from "@/i18n/en/premium";

export function PremiumStatusCard(): ReactNode {
  const { error, refetch } = useEntitlement();
  const isPremium = useIsPremium();
  const { title, shortMessage } = isPremium ? premiumText.owned : premiumText.free;

  if (error) {
    return <RetryNotice message={premiumText.statusFailed} onRetry={refetch} />;
  }
  return (
    <Card
      gradient="violetCard"
      className="flex-row items-center gap-1 py-2 pl-2 pr-4"
      onPress={openPaywall}
    >
      <View>
        <Sphere size={70} />
      </View>
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="regular">
          {shortMessage}
        </AppText>
      </View>
      {isPremium ? (
        <Icon name="checkmark-circle" size={24} color="cyan" />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Card>
  );
}
