import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { navigateBack } from "@/components/navigation";
import { RowGroup } from "@/components/RowGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackScreen } from "@/components/StackScreen";
import { SwitchRow } from "@/components/SwitchRow";
import { OUTPUT_ROUTE_NAMES, OUTPUT_ROUTES, type OutputRoute } from "@/core/settings/settings";
import { BeatOrbs } from "@/features/metronome/BeatOrbs";
import { useMetronomeStore, useSettingsStore } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { CalibrationSteps } from "./CalibrationSteps";
import { useIsSmallPhone } from "./layout-hooks";
import { OutputLatencyControl } from "./OutputLatencyControl";
import { PanelLayout } from "./PanelLayout";

const SMALL_ORB_HEIGHT = 60;
const ROUTE_OPTIONS = OUTPUT_ROUTES.map((route) => ({ value: route, label: OUTPUT_ROUTE_NAMES[route] }));

export function AudioDelayScreen(): ReactElement {
  const { height, widthClass, isLow } = useWindowLayout();
  const isSmallPhone = useIsSmallPhone();
  const outputRoute = useMetronomeStore((state) => state.outputRoute);
  const running = useMetronomeStore((state) => state.running);
  const isLocked = useMetronomeStore((state) => state.isLocked);
  const togglePlayback = useMetronomeStore((state) => state.togglePlayback);
  const isSolo = useMetronomeStore((state) => state.mode === "solo");
  // In a session the reference is another phone's click, so a small phone can do without the orbs.
  const hasOrbs = !isSmallPhone || isSolo;
  const orbHeight = isSmallPhone ? SMALL_ORB_HEIGHT : height * (widthClass === "narrow" ? 0.14 : 0.23);
  // The screen follows the output in use until the user selects another.
  const [selectedRoute, setSelectedRoute] = useState<OutputRoute | null>(null);
  const editedRoute = selectedRoute ?? outputRoute;

  return (
    <StackScreen title="Audio delay">
      <PanelLayout
        main={
          <View style={styles.guide}>
            <CalibrationSteps />
            {hasOrbs && <BeatOrbs height={orbHeight} />}
            {isLow && <RouteOverrideRow route={editedRoute} />}
          </View>
        }
        details={
          <>
            <SegmentedControl label="Output" options={ROUTE_OPTIONS} value={editedRoute} onChange={setSelectedRoute} />
            <OutputLatencyControl route={editedRoute} />
            {!isLow && <RouteOverrideRow route={editedRoute} />}
          </>
        }
        actions={
          <>
            {!isLocked && (
              <Button
                label={running ? "Stop" : "Play"}
                icon={running ? Square : Play}
                style={styles.action}
                onPress={togglePlayback}
              />
            )}
            <Button label="Done" variant="primary" style={styles.action} onPress={navigateBack} />
          </>
        }
      />
    </StackScreen>
  );
}

/** Android does not name the output in use, so the detected route can be wrong. */
function RouteOverrideRow({ route }: { route: OutputRoute }): ReactElement {
  const detectedRoute = useMetronomeStore((state) => state.detectedOutputRoute);
  const outputRoute = useMetronomeStore((state) => state.outputRoute);
  const isOverridden = useSettingsStore((state) => state.settings.outputRouteOverride === route);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const detection = `Detected: ${OUTPUT_ROUTE_NAMES[detectedRoute]}.`;
  return (
    <RowGroup>
      <SwitchRow
        title="Always use this delay"
        description={
          outputRoute === detectedRoute ? detection : `${detection} In use: ${OUTPUT_ROUTE_NAMES[outputRoute]}.`
        }
        isOn={isOverridden}
        onChange={(isOn) => updateSettings({ outputRouteOverride: isOn ? route : null })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.xs },
  action: { flex: 1 },
});
