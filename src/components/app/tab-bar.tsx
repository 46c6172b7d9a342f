import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SosButton } from "@/components/ui/sos-button";
import { useIsCompactWidth } from "@/hooks/use-is-compact-width";
import { useScreenInsets } from "@/hooks/use-screen-insets";
import { commonText } from "@/i18n/en/common";
import { hideToast } from "@/store/toast-store";

const TABS = [
  { routeName: "index", icon: "home" },
  { routeName: "void", icon: "sparkles" },
  { routeName: "orbit", icon: "planet" },
  { routeName: "anchors", icon: "images" },
  { routeName: "rhythm", icon: "pulse" },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const insets = useScreenInsets();
  const isCompact = useIsCompactWidth();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // On this event, the list of the active tab scrolls to its top.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
    hideToast();
  }

  return (
    <View
      className={`absolute w-full max-w-column flex-row items-center self-center ${isCompact ? "gap-1.5 px-1.5" : "gap-2 px-3"}`}
      style={{ bottom: insets.bottom }}
    >
      <View
        role="tablist"
        className="h-tabBar flex-1 flex-row rounded-full border border-accent/15 bg-card p-1"
      >
        {TABS.map(({ routeName, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? "strong" : "muted";
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={commonText.tabs[routeName]}
              aria-selected={isActive}
              onPress={() => selectTab(routeName)}
              className={`flex-1 items-center justify-center gap-0.5 rounded-full active:pressed ${isActive ? "bg-accent/15" : "bg-transparent"}`}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
              <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {commonText.tabs[routeName]}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <SosButton placement="floating" />
    </View>
  );
}
