import { DEFAULT_SETTINGS } from "@/core/settings/settings";
import { useMetronomeStore, useSettingsStore } from "@/stores/store-hooks";

/** True on Bluetooth while its delay is still the default guess. */
export function useIsBluetoothDelayUnset(): boolean {
  const isOnBluetooth = useMetronomeStore((state) => state.outputRoute === "bluetooth");
  const latencyMs = useSettingsStore((state) => state.settings.outputLatencyMs.bluetooth);
  return isOnBluetooth && latencyMs === DEFAULT_SETTINGS.outputLatencyMs.bluetooth;
}
