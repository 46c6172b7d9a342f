import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";

interface ChipRadioGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (value: Option) => void;
}

export function ChipRadioGroup<Option extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: ChipRadioGroupProps<Option>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={optionLabels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
