import { router } from "expo-router";
import type { ReactNode } from "react";

import { StoreNotice } from "@/components/premium/store-notice";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { openCrisisHelp } from "@/hooks/navigation";
import { useStoreRequest } from "@/hooks/use-billing";
import { crisisText } from "@/i18n/en/crisis";
import { premiumText } from "@/i18n/en/premium";
import { privacyPolicyText } from "@/i18n/en/privacy-policy";
import { settingsText } from "@/i18n/en/settings";

export function SupportGroup(): ReactNode {
  const storeRequest = useStoreRequest();
  return (
    <>
      <RowGroup title={settingsText.groups.support}>
        <ListRow icon="heart-outline" title={crisisText.screenTitle} onPress={openCrisisHelp} />
        <ListRow
          icon="shield-checkmark-outline"
          title={privacyPolicyText.title}
          onPress={() => router.navigate("/settings/privacy")}
        />
        <ListRow
          icon="refresh"
          title={premiumText.restore}
          subtitle={storeRequest.isPending ? premiumText.buying : undefined}
          onPress={() => storeRequest.run("restore")}
        />
      </RowGroup>
      <StoreNotice storeRequest={storeRequest} />
    </>
  );
}
