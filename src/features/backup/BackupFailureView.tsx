import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import type { BackupFailure } from "@/core/backup/backup-error";
import type { RunningStep } from "@/stores/backup-store";
import { useStores } from "@/stores/store-hooks";

import { describeFailure } from "./backup-texts";
import { StatusHeader } from "./StatusHeader";

interface BackupFailureViewProps {
  failedStep: RunningStep;
  failure: BackupFailure;
}

export function BackupFailureView({ failedStep, failure }: BackupFailureViewProps): ReactElement {
  const { createBackup, chooseBackup } = useStores().backup.getState();
  const isStorageFailure = failure.reason === "storage-full" || failure.reason === "storage-failed";
  return (
    <>
      <StatusHeader icon={TriangleAlert} tone="error" {...describeFailure(failedStep, failure)} />
      <Button
        label={isStorageFailure ? "Try again" : "Choose another file"}
        variant="primary"
        onPress={failedStep === "creating" ? createBackup : chooseBackup}
      />
    </>
  );
}
