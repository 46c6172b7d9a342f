import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { Button } from "@/components/ui/button";
import { FadeIn } from "@/components/ui/fade-in";
import { Icon } from "@/components/ui/icon";
import { DissolvingText } from "@/components/void/dissolving-text";
import { VoidInput } from "@/components/void/void-input";
import { usePlayHaptic } from "@/hooks/use-play-haptic";
import { voidText } from "@/i18n/en/void";

interface VoidComposerProps {
  onRelease: (charCount: number) => void;
  /** Controls beside the Release button. */
  accessory: ReactNode;
}

/** The only holder of the Void's text. Nothing but its length leaves this component. */
export function VoidComposer({ onRelease, accessory }: VoidComposerProps): ReactNode {
  const playHaptic = usePlayHaptic();
  const [text, setText] = useState("");
  const [phase, setPhase] = useState<"writing" | "dissolving" | "released">("writing");

  function changeText(nextText: string): void {
    setText(nextText);
    setPhase("writing");
  }

  function startRelease(): void {
    Keyboard.dismiss();
    playHaptic();
    setPhase("dissolving");
    onRelease(text.length);
  }

  function finishRelease(): void {
    setText("");
    setPhase("released");
  }

  return (
    <>
      <View className="min-h-24 flex-1 overflow-hidden rounded-card border border-accent/15 bg-canvasDim/70">
        {phase === "dissolving" ? (
          <DissolvingText text={text} onComplete={finishRelease} />
        ) : (
          <VoidInput
            value={text}
            placeholder={phase === "writing" ? voidText.placeholder : undefined}
            onChangeText={changeText}
          />
        )}
        {phase === "released" && (
          <View className="absolute inset-0 justify-center px-8" style={{ pointerEvents: "none" }}>
            <FadeIn style={{ alignItems: "center", gap: 12 }}>
              <Icon name="sparkles" size={26} />
              <AnnouncedHeading variant="quote" text={voidText.released} />
            </FadeIn>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          className="flex-1"
          label={phase === "dissolving" ? voidText.releasing : voidText.release}
          isDisabled={phase === "dissolving" || text.trim() === ""}
          onPress={startRelease}
        />
        {accessory}
      </View>
    </>
  );
}
