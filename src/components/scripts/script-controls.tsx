import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { DeleteButton } from "@/components/ui/delete-button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { useOpenCreateForm } from "@/hooks/use-free-limit";
import { useCopyText, useDeleteScript } from "@/hooks/use-scripts";
import { commonText } from "@/i18n/en/common";
import { scriptsText } from "@/i18n/en/scripts";
import type { LibraryScript } from "@/lib/scripts/script-library";
import { showToast } from "@/store/toast-store";

interface ScriptControlsProps extends Pick<LibraryScript, "id" | "source"> {
  body: string;
}

export function ScriptControls({ id, source, body }: ScriptControlsProps): ReactNode {
  const copyText = useCopyText();
  const openCopyForm = useOpenCreateForm("scripts", `/scripts/${id}/copy`);
  const deleteScript = useDeleteScript(id);
  useCloseScreenWhen(deleteScript.isSuccess);

  return (
    <>
      <ErrorNotice error={copyText.error} />
      <Button
        icon="copy-outline"
        label={scriptsText.copy}
        onPress={() => copyText.run(body, () => showToast(scriptsText.copied))}
      />
      {source === "builtin" ? (
        <Button
          variant="text"
          icon="create-outline"
          label={scriptsText.editCopy}
          onPress={openCopyForm}
        />
      ) : (
        <View className="flex-row">
          <Button
            variant="text"
            className="flex-1"
            label={commonText.edit}
            onPress={() => router.navigate(`/scripts/${id}/edit`)}
          />
          <DeleteButton
            className="flex-1"
            text={scriptsText.deletion}
            deleteAction={deleteScript}
          />
        </View>
      )}
    </>
  );
}
