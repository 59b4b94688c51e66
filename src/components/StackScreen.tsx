import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { navigateBack } from "./navigation";
import { Screen, type ScreenProps } from "./Screen";

/** A screen pushed over the tabs, with a Back button and the bottom safe area. */
export function StackScreen({ children, ...props }: Omit<ScreenProps, "leadingAction">): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen
      {...props}
      leadingAction={<IconButton icon={ChevronLeft} label="Back" color="foregroundHigh" onPress={navigateBack} />}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom }]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
