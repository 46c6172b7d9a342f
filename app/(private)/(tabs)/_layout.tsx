import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/app/tab-bar";
import { useOpenRhythmOnReminderTap } from "@/hooks/use-reminder";

export default function TabsLayout(): ReactNode {
  useOpenRhythmOnReminderTap();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
