import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold";
import { useFonts } from "expo-font";

import { FONTS } from "./typography";

/** Returns true once loading has ended. After a failure the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Geist_400Regular,
    [FONTS.medium]: Geist_500Medium,
    [FONTS.semibold]: Geist_600SemiBold,
    [FONTS.mono]: GeistMono_400Regular,
    [FONTS.monoSemibold]: GeistMono_600SemiBold,
  });
  return isLoaded || error !== null;
}
