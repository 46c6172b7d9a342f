import { router } from "expo-router";
import type { ReactNode } from "react";

import { HomeHeader } from "@/components/home/home-header";
import { SosSphereButton } from "@/components/home/sos-sphere-button";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TabScreen } from "@/components/ui/tab-screen";
import { homeText } from "@/i18n/en/home";

export default function HomeScreen(): ReactNode {
  return (
    <TabScreen>
      <ScrollBody>
        <HomeHeader />
        <SosSphereButton />
        <RowGroup>
          <ListRow
            icon="sparkles-outline"
            {...homeText.voidRow}
            onPress={() => router.navigate("/void")}
          />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
