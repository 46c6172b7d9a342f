import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/hooks/use-services";
import { crisisText } from "@/i18n/en/crisis";
import { createContactUrl, type CrisisLine } from "@/lib/crisis/crisis-regions";

function listContactDetails({ phoneNumber, smsNumber, smsKeyword }: CrisisLine): string[] {
  if (smsNumber === undefined) {
    return [crisisText.formatCall(phoneNumber)];
  }
  if (smsNumber === phoneNumber) {
    return [crisisText.formatCallOrText(phoneNumber)];
  }
  return [crisisText.formatCall(phoneNumber), crisisText.formatText(smsNumber, smsKeyword)];
}

export function CrisisLineRow({ line }: { line: CrisisLine }): ReactNode {
  const { linking } = useServices();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);
  const { kind, name, phoneNumber, smsNumber, audience } = line;

  function openContactUrl(scheme: "tel" | "sms", displayedNumber: string): void {
    linking
      .openUrl(createContactUrl(scheme, displayedNumber))
      .catch(() => setFailedNumber(displayedNumber));
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View className="min-w-[124px] flex-1">
          <AppText variant="label">{kind === "abuse" ? crisisText.abusePrompt : name}</AppText>
          {kind === "abuse" && <AppText variant="caption">{name}</AppText>}
          {audience !== undefined && (
            <AppText variant="caption">{crisisText.formatAudience(audience)}</AppText>
          )}
          {listContactDetails(line).map((detail) => (
            <AppText key={detail} selectable variant="smallLabel" color="cyan">
              {detail}
            </AppText>
          ))}
        </View>
        {smsNumber !== undefined && (
          <IconButton
            icon="chatbubble"
            color="cyan"
            label={crisisText.formatText(name)}
            onPress={() => openContactUrl("sms", smsNumber)}
          />
        )}
        <IconButton
          icon="call"
          color="cyan"
          label={crisisText.formatCall(name)}
          onPress={() => openContactUrl("tel", phoneNumber)}
        />
      </View>
      {failedNumber !== null && (
        <Notice tone="warning" message={crisisText.formatContactFailed(failedNumber)} />
      )}
    </View>
  );
}
