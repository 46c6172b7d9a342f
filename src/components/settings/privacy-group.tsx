import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SwitchRow } from "@/components/ui/switch-row";
import { lockText } from "@/i18n/en/lock";
import { settingsText } from "@/i18n/en/settings";
import { transferText } from "@/i18n/en/transfer";

export function PrivacyGroup({ isLockEnabled }: { isLockEnabled: boolean }): ReactNode {
  return (
    <>
      <RowGroup title={settingsText.groups.privacy}>
        <SwitchRow
          icon="lock-closed-outline"
          title={lockText.title}
          isOn={isLockEnabled}
          onChange={(isOn) => router.navigate(isOn ? "/settings/pin" : "/settings/remove-lock")}
        />
        {isLockEnabled && (
          <ListRow
            icon="keypad-outline"
            title={lockText.changePin}
            onPress={() => router.navigate("/settings/pin")}
          />
        )}
        <ListRow
          icon="share-outline"
          title={transferText.export.screenTitle}
          subtitle={transferText.export.rowSubtitle}
          onPress={() => router.navigate("/settings/export")}
        />
        <ListRow
          icon="download-outline"
          title={transferText.import.screenTitle}
          onPress={() => router.navigate("/settings/import")}
        />
        <ListRow
          icon="trash-outline"
          color="destructive"
          title={settingsText.deletion.title}
          onPress={() => router.navigate("/settings/delete")}
        />
      </RowGroup>
      <AppText variant="caption" className="-mt-1 px-1">
        {settingsText.backupNote}
      </AppText>
    </>
  );
}
