import type { ReactNode } from "react";

import { CrisisCard } from "@/components/crisis/crisis-card";
import { AppText } from "@/components/ui/app-text";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { crisisText } from "@/i18n/en/crisis";

export default function CrisisScreen(): ReactNode {
  return (
    <StackScreen title={crisisText.screenTitle}>
      <ScrollBody>
        <CrisisCard />
        <AppText variant="caption" className="px-4 text-center">
          {crisisText.disclaimer}
        </AppText>
      </ScrollBody>
    </StackScreen>
  );
}
