import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated from "react-native-reanimated";

import { RowContent, type RowContentProps } from "@/components/ui/row-content";

interface SwitchRowProps extends Omit<RowContentProps, "trailing"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one accessible name. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:pressed"
    >
      <RowContent
        {...contentProps}
        trailing={
          <View className={`w-[50px] rounded-full p-[3px] ${isOn ? "bg-vivid" : "bg-accent/25"}`}>
            <Animated.View
              style={{
                width: 24,
                transform: [{ translateX: isOn ? 20 : 0 }],
                transitionProperty: "transform",
                transitionDuration: 150,
              }}
            >
              <View className="h-6 w-6 rounded-full bg-strong" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
