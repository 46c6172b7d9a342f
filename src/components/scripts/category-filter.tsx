import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { scriptsText } from "@/i18n/en/scripts";
import { SCRIPT_CATEGORIES } from "@/types/scripts";

const OPTIONS = ["all", ...SCRIPT_CATEGORIES] as const;
const OPTION_LABELS = { all: scriptsText.allCategories, ...scriptsText.categories };

export type CategoryOption = (typeof OPTIONS)[number];

interface CategoryFilterProps {
  value: CategoryOption;
  onChange: (value: CategoryOption) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="px-gutter"
    >
      <ChipRadioGroup
        label={scriptsText.category}
        options={OPTIONS}
        optionLabels={OPTION_LABELS}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}
