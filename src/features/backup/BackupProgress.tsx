import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { RunningStep } from "@/stores/backup-store";
import { useBackupStore, useStores } from "@/stores/store-hooks";
import { SPACING } from "@/theme/metrics";

import { StatusHeader } from "./StatusHeader";

const STEP_TITLES: Record<RunningStep, string> = {
  creating: "Packing your library",
  checking: "Checking the backup",
  restoring: "Adding to your library",
};

export function BackupProgress({ step }: { step: RunningStep }): ReactElement {
  const progress = useBackupStore((state) => state.progress);
  const { dismissStatus } = useStores().backup.getState();
  return (
    <>
      <StatusHeader
        icon={step === "creating" ? Archive : ArchiveRestore}
        title={STEP_TITLES[step]}
        description="Keep Attacca open. A large library can take a few minutes."
      />
      <View style={styles.progress}>
        <ProgressBar label={STEP_TITLES[step]} fraction={progress} />
        <Text aria-hidden variant="mono" color="foregroundMedium" style={styles.percentage}>
          {Math.round(progress * 100)}%
        </Text>
      </View>
      {step !== "restoring" && <Button label="Cancel" onPress={dismissStatus} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  percentage: { alignSelf: "flex-end" },
});
