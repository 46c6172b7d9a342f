import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { HomeHeader } from "@/components/home/home-header";
import { MoodTile } from "@/components/home/mood-tile";
import { OrbitTile } from "@/components/home/orbit-tile";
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
        <View className="flex-row gap-3">
          <MoodTile />
          <OrbitTile />
        </View>
        <RowGroup>
          <ListRow
            icon="sparkles-outline"
            {...homeText.voidRow}
            onPress={() => router.navigate("/void")}
          />
          <ListRow
            icon="shuffle"
            {...homeText.anchorRow}
            onPress={() => router.navigate("/anchors/random")}
          />
          <ListRow
            icon="chatbubble-ellipses-outline"
            {...homeText.scriptsRow}
            onPress={() => router.navigate("/scripts")}
          />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
