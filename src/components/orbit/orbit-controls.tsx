import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { ContactDialog } from "@/components/orbit/contact-dialog";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DeleteButton } from "@/components/ui/delete-button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useCloseScreenWhen } from "@/hooks/use-close-screen";
import { useArchiveOrbit, useDeleteOrbit, useRestartFromNow } from "@/hooks/use-orbit";
import { orbitText } from "@/i18n/en/orbit";
import type { Orbit } from "@/types/orbit";

export function OrbitControls({ orbit }: { orbit: Orbit }): ReactNode {
  const [openDialog, setOpenDialog] = useState<"contact" | "end" | null>(null);
  const restart = useRestartFromNow();
  const archiveOrbit = useArchiveOrbit();
  const deleteOrbit = useDeleteOrbit(orbit.id);
  useCloseScreenWhen(deleteOrbit.isSuccess);
  // The immediate restart skips the free limit, so its offer ends when another screen opens.
  useFocusEffect(useCallback(() => () => setOpenDialog(null), []));

  function closeDialog(): void {
    archiveOrbit.reset();
    setOpenDialog(null);
  }

  return (
    <View className="mt-auto gap-1.5">
      <ErrorNotice error={restart.error} />
      {orbit.status === "active" && (
        <Button
          variant="secondary"
          label={orbitText.contact.action}
          onPress={() => setOpenDialog("contact")}
        />
      )}
      {orbit.status === "ended" && (
        <Button
          label={orbitText.restart.action}
          isBusy={restart.isPending}
          onPress={() => restart.run(orbit.id)}
        />
      )}
      <View className="-mb-3 flex-row">
        {orbit.status !== "archived" && (
          <Button
            variant="text"
            className="flex-1"
            label={orbitText.end.confirm}
            onPress={() => setOpenDialog("end")}
          />
        )}
        <DeleteButton className="flex-1" text={orbitText.deletion} deleteAction={deleteOrbit} />
      </View>
      {openDialog === "contact" && <ContactDialog orbit={orbit} onClose={closeDialog} />}
      {openDialog === "end" && (
        <ConfirmDialog
          text={orbitText.end}
          action={archiveOrbit}
          onConfirm={() => archiveOrbit.run(orbit.id, closeDialog)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}
