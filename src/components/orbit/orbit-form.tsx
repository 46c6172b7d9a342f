import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ContactTimeField, DEFAULT_CONTACT_TIME } from "@/components/orbit/contact-time-field";
import { HoldToSeal } from "@/components/orbit/hold-to-seal";
import { Button } from "@/components/ui/button";
import { FormBody } from "@/components/ui/form-body";
import { FormExit } from "@/components/ui/form-exit";
import { TextField } from "@/components/ui/text-field";
import { useBiometricSeal, useCreateOrbit } from "@/hooks/use-orbit";
import { orbitText } from "@/i18n/en/orbit";
import { ORBIT_INTENTION_MAX_LENGTH, ORBIT_LABEL_MAX_LENGTH, type Orbit } from "@/types/orbit";

export function OrbitForm(): ReactNode {
  const [intention, setIntention] = useState("");
  const [label, setLabel] = useState("");
  const [lastContact, setLastContact] = useState(DEFAULT_CONTACT_TIME);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const biometricSeal = useBiometricSeal();
  const createOrbit = useCreateOrbit();

  const isSaved = createOrbit.result === "saved";
  const canSeal = intention.trim() !== "" && lastContact.error === null && !isSaved;
  const isHoldOffered = biometricSeal.result === "unavailable" && canSeal && !isKeyboardOpen;

  function saveOrbit(sealMethod: Orbit["sealMethod"]): void {
    createOrbit.run({ intention, label, lastContactAt: lastContact.time, sealMethod });
  }

  function sealWithBiometrics(): void {
    Keyboard.dismiss();
    biometricSeal.run(undefined, (result) => {
      if (result === "success") {
        saveOrbit("biometric");
      }
    });
  }

  return (
    <FormBody
      error={createOrbit.error}
      footer={
        isHoldOffered ? (
          <HoldToSeal onSeal={() => saveOrbit("hold")} />
        ) : (
          <Button
            icon="finger-print"
            label={orbitText.seal.action}
            isDisabled={!canSeal}
            isBusy={biometricSeal.isPending || createOrbit.isPending}
            onPress={sealWithBiometrics}
          />
        )
      }
    >
      <TextField
        multiline
        minHeight={76}
        label={orbitText.form.intention}
        placeholder={orbitText.form.intentionPlaceholder}
        maxLength={ORBIT_INTENTION_MAX_LENGTH}
        value={intention}
        onChangeText={setIntention}
      />
      <TextField
        isOptional
        label={orbitText.form.label}
        placeholder={orbitText.form.labelPlaceholder}
        maxLength={ORBIT_LABEL_MAX_LENGTH}
        value={label}
        onChangeText={setLabel}
      />
      <ContactTimeField
        label={orbitText.form.lastContact}
        value={lastContact}
        onChange={setLastContact}
      />
      <FormExit hasChanges={intention !== "" || label !== ""} isSaved={isSaved} />
    </FormBody>
  );
}
