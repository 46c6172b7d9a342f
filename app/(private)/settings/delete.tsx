import type { ReactNode } from "react";

import { DeleteAllForm } from "@/components/settings/delete-all-form";
import { StackScreen } from "@/components/ui/stack-screen";
import { settingsText } from "@/i18n/en/settings";

export default function DeleteAllScreen(): ReactNode {
  return (
    <StackScreen title={settingsText.deletion.title}>
      <DeleteAllForm heading={settingsText.deletion.heading} />
    </StackScreen>
  );
}
