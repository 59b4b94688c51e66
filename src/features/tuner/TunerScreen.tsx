import type { ReactNode } from "react";
import { View } from "react-native";

export function TunerScreen(): ReactNode {
  return <View />;
}
