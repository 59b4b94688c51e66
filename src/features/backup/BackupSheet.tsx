import type { ReactElement } from "react";

import { Sheet } from "@/components/Sheet";
import type { BackupStatus } from "@/stores/backup-store";
import { useBackupStore, useStores } from "@/stores/store-hooks";

import { BackupFailureView } from "./BackupFailureView";
import { BackupProgress } from "./BackupProgress";
import { CheckedBackupView, CreatedBackupView, RestoredBackupView } from "./BackupSummaries";

function renderStatus(status: BackupStatus): ReactElement | null {
  switch (status.step) {
    case "idle":
    case "choosing":
      return null;
    case "creating":
    case "checking":
    case "restoring":
      return <BackupProgress step={status.step} />;
    case "created":
      return <CreatedBackupView summary={status.summary} />;
    case "checked":
      return <CheckedBackupView createdAt={status.createdAt} recordCounts={status.recordCounts} />;
    case "restored":
      return <RestoredBackupView summary={status.summary} />;
    case "failed":
      return <BackupFailureView failedStep={status.failedStep} failure={status.failure} />;
  }
}

export function BackupSheet(): ReactElement {
  const status = useBackupStore((state) => state.status);
  const { dismissStatus } = useStores().backup.getState();
  const step = status.step === "failed" ? status.failedStep : status.step;
  const content = renderStatus(status);
  return (
    <Sheet
      isOpen={content !== null}
      title={step === "creating" || step === "created" ? "Back up" : "Restore"}
      isDismissible={!["creating", "checking", "restoring"].includes(status.step)}
      onClose={dismissStatus}
    >
      {content}
    </Sheet>
  );
}
