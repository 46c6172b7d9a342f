import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { PrivateImage } from "@/components/anchors/private-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { PermissionNotice } from "@/components/ui/permission-notice";
import { usePickPhoto } from "@/hooks/use-anchors";
import { anchorsText } from "@/i18n/en/anchors";
import type { PickedPhoto } from "@/types/services/photo-library";

interface PhotoFieldProps {
  photo: PickedPhoto | null;
  onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactNode {
  const pickPhoto = usePickPhoto();

  function openPicker(): void {
    pickPhoto.run(undefined, (result) => {
      if (result.status === "picked") {
        onChange(result.photo);
      }
    });
  }

  if (photo) {
    return (
      <Card className="h-60">
        <PrivateImage uri={photo.uri} label={anchorsText.form.preview} contentFit="contain" />
        <View className="absolute right-2 top-2 rounded-full bg-canvas/80">
          <IconButton
            icon="trash-outline"
            label={anchorsText.form.removePhoto}
            onPress={() => onChange(null)}
          />
        </View>
      </Card>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        onPress={openPicker}
        className="items-center gap-1 rounded-card border border-dashed border-accent/40 bg-accent/5 px-4 py-7 active:pressed"
      >
        <Icon name="image-outline" size={32} />
        <AppText variant="label" className="text-center">
          {anchorsText.form.choosePhoto}
        </AppText>
        <AppText variant="caption" className="text-center">
          {anchorsText.form.photoHint}
        </AppText>
      </Pressable>
      {pickPhoto.result?.status === "denied" && (
        <PermissionNotice message={anchorsText.form.permissionDenied} />
      )}
      <ErrorNotice error={pickPhoto.error} />
    </>
  );
}
