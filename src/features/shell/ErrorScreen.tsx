import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Attacca">
      <EmptyState
        icon={TriangleAlert}
        isError
        title="Something went wrong"
        description="This screen couldn't be shown. Your scores, presets and settings are safe."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
        <Text variant="caption" color="foregroundLow" isCentered selectable numberOfLines={3}>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}
