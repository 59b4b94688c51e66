import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";

import { OverlayProvider } from "@/components/OverlayProvider";
import { ImportHost } from "@/features/library/ImportHost";
import { ReaderHost } from "@/features/reader/ReaderHost";
import { useActiveColorScheme, useColors } from "@/theme/theme-context";

import { NoticeBanner } from "./NoticeBanner";

export function RootLayout(): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();

  // The window's own background shows during a rotation.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <OverlayProvider>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
          <Stack.Screen name="(tabs)" />
          {/* ReaderHost draws this route, above the navigator. */}
          <Stack.Screen
            name="reader/[scoreId]"
            options={{ animation: "none", gestureEnabled: false, autoHideHomeIndicator: true }}
          />
        </Stack>
        <ReaderHost />
        <ImportHost />
      </OverlayProvider>
      <NoticeBanner />
    </>
  );
}
