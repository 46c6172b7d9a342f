import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { privacyPolicyText } from "@/i18n/en/privacy-policy";

export default function PrivacyPolicyScreen(): ReactNode {
  return (
    <StackScreen title={privacyPolicyText.title}>
      <ScrollBody>
        <AppText role="heading" variant="title">
          {privacyPolicyText.heading}
        </AppText>
        <RowGroup>
          {privacyPolicyText.sections.map(({ title, body }) => (
            <View key={title} className="gap-1 py-4">
              <AppText role="heading" variant="label">
                {title}
              </AppText>
              <AppText>{body}</AppText>
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
