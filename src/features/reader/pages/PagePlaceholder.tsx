import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import type { PageFrame } from "@/core/reader/layout";
import { ColorSchemeContext, createThemedStyles } from "@/theme/theme-context";

/** Paper with the page number. A page view covers it, except during a run of turns or a drag on the slider. */
export function PagePlaceholder({ frame: { page, rect } }: { frame: PageFrame }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.paper, { left: rect.x, top: rect.y, width: rect.width, height: rect.height }]}>
      <ColorSchemeContext value="light">
        <Text variant="heading" color="foregroundLow" isTabular>
          {page}
        </Text>
      </ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "white",
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.divider,
  },
}));
