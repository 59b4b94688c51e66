import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";

import { IconButton } from "./IconButton";
import { Screen, type ScreenProps } from "./Screen";

/** A tab's root, with the Settings gear after `actions`. The tab bar covers the bottom safe area. */
export function TabScreen({ actions, ...props }: Omit<ScreenProps, "leadingAction">): ReactElement {
  return (
    <Screen
      {...props}
      actions={
        <>
          {actions}
          <IconButton icon={Settings} label="Settings" onPress={() => router.navigate("/settings")} />
        </>
      }
    />
  );
}
