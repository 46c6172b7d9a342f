import type { ReactNode } from "react";

import { ScriptControls } from "@/components/scripts/script-controls";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { openCrisisHelp, openPaywall } from "@/hooks/navigation";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { crisisText } from "@/i18n/en/crisis";
import { premiumText } from "@/i18n/en/premium";
import { scriptsText } from "@/i18n/en/scripts";
import { needsSafetyNote, type LibraryScript } from "@/lib/scripts/script-library";

export function ScriptDetail({ script }: { script: LibraryScript }): ReactNode {
  const { id, source, category, title, note, body } = script;
  const isCompact = useIsCompactWidth();
  const isLocked = body === null;

  return (
    <StackScreen title={scriptsText.screenTitle}>
      <ScrollBody>
        <PageHeader overline={scriptsText.formatCategory(category)} title={title} />
        {note !== undefined && <AppText className="-mt-2">{note}</AppText>}
        {/* A locked script omits the note, because crisis text must not appear beside an upsell. */}
        {!isLocked && needsSafetyNote(script) && (
          <Notice
            icon="shield-checkmark-outline"
            message={scriptsText.safetyNote}
            action={{ label: crisisText.screenTitle, onPress: openCrisisHelp }}
          />
        )}
        {isLocked ? (
          <Card className="items-center gap-3 px-5 py-12">
            <Icon name="lock-closed" size={30} color="premium" />
            <AppText className="text-center">{premiumText.reasons.library}</AppText>
          </Card>
        ) : (
          <Card gradient="violetCard" className="p-5">
            <AppText variant={isCompact ? "note" : "quote"}>{body}</AppText>
          </Card>
        )}
      </ScrollBody>
      <ScreenFooter>
        {isLocked ? (
          <Button label={scriptsText.unlock} onPress={() => openPaywall("library")} />
        ) : (
          <ScriptControls id={id} source={source} body={body} />
        )}
      </ScreenFooter>
    </StackScreen>
  );
}
