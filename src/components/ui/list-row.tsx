import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { RowContent, type RowContentProps } from "@/components/ui/row-content";

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Set for a row that shows and hides the content below it. */
  isExpanded?: boolean;
}

export function ListRow({
  onPress,
  isExpanded,
  trailing,
  ...contentProps
}: ListRowProps): ReactNode {
  const disclosureIcon = isExpanded ? "chevron-up" : "chevron-down";
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="active:pressed"
    >
      <RowContent
        {...contentProps}
        trailing={
          <>
            {trailing}
            <Icon
              name={isExpanded === undefined ? "chevron-forward" : disclosureIcon}
              size={18}
              color="muted"
            />
          </>
        }
      />
    </Pressable>
  );
}
