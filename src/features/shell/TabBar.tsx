import Gauge from "lucide-react-native/icons/gauge";
import Library from "lucide-react-native/icons/library";
import Metronome from "lucide-react-native/icons/metronome";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MAX_WIDTHS, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";
import { useWindowLayout } from "@/theme/useWindowLayout";

const TABS = [
  { routeName: "index", label: "Metronome", icon: Metronome },
  { routeName: "tuner", label: "Tuner", icon: Gauge },
  { routeName: "library", label: "Library", icon: Library },
  { routeName: "sync", label: "Sync", icon: Radio },
];

interface TabBarProps {
  activeRouteName: string | undefined;
  onSelect(routeName: string): void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLow } = useWindowLayout();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? "primary" : "foregroundLow";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              style={[styles.tab, isLow && styles.lowTab]}
              onPress={() => onSelect(routeName)}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.backgroundBar,
  },
  tabs: { width: "100%", maxWidth: MAX_WIDTHS.text, flexDirection: "row" },
  tab: { flex: 1, minHeight: 54, alignItems: "center", justifyContent: "center", gap: 2, paddingTop: SPACING.xxs },
  lowTab: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", gap: SPACING.xs, paddingTop: 0 },
  label: { fontSize: 12, lineHeight: 16 },
}));
