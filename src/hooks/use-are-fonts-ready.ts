import Ionicons from "@expo/vector-icons/Ionicons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular";
import { useFonts } from "expo-font";

import { fontFamilies } from "@/design-system/tokens";

/** Also true after a failed load, so that the app starts with the system font. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.sans]: Figtree_400Regular,
    [fontFamilies.semibold]: Figtree_600SemiBold,
    [fontFamilies.extrabold]: Figtree_800ExtraBold,
    [fontFamilies.serif]: Newsreader_400Regular,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
