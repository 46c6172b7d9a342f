import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2.5">
      {title !== undefined && (
        <AppText role="heading" variant="overline" className="px-1 pt-2">
          {title}
        </AppText>
      )}
      <Card className="px-4 py-0.5">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
