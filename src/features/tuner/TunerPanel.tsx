import type { ReactNode } from "react";
import { View } from "react-native";

export function TunerPanel(): ReactNode {
  return <View />;
}
