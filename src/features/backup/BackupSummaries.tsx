import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import type { BackupSummary, RecordCounts, RestoreSummary } from "@/core/backup/backup-summary";
import { useStores } from "@/stores/store-hooks";

import { describeOmissions, describeRestore, formatByteCount, formatDate } from "./backup-texts";
import { RecordCountGrid } from "./RecordCountGrid";
import { StatusHeader } from "./StatusHeader";

/** The share sheet does not report whether the file was saved, so this never says that it was. */
export function CreatedBackupView({ summary }: { summary: BackupSummary }): ReactElement {
  const { shareBackup } = useStores().backup.getState();
  const omissions = describeOmissions(summary);
  return (
    <>
      <StatusHeader
        icon={omissions ? TriangleAlert : Check}
        tone={omissions ? "warning" : "success"}
        title={`Ready to save (${formatByteCount(summary.archiveByteCount)})`}
        description="Keep the file away from this device, such as on a computer or a cloud drive."
      />
      <RecordCountGrid counts={summary.recordCounts} />
      {omissions !== "" && (
        <Text variant="caption" color="warning">
          {omissions}
        </Text>
      )}
      <Button label="Save or share" variant="primary" icon={Share} onPress={shareBackup} />
    </>
  );
}

interface CheckedBackupViewProps {
  createdAt: string;
  recordCounts: RecordCounts;
}

export function CheckedBackupView({ createdAt, recordCounts }: CheckedBackupViewProps): ReactElement {
  const { restoreBackup } = useStores().backup.getState();
  return (
    <>
      <StatusHeader
        icon={ArchiveRestore}
        title={`Backup from ${formatDate(createdAt)}`}
        description="Anything this device is missing will be added. Nothing will be deleted or duplicated."
      />
      <RecordCountGrid counts={recordCounts} />
      <Button label="Restore" variant="primary" onPress={restoreBackup} />
    </>
  );
}

export function RestoredBackupView({ summary }: { summary: RestoreSummary }): ReactElement {
  const { dismissStatus } = useStores().backup.getState();
  return (
    <>
      <StatusHeader icon={Check} tone="success" title="Backup restored" description={describeRestore(summary)} />
      <RecordCountGrid counts={summary.addedCounts} isAddition />
      <Button label="Done" variant="primary" onPress={dismissStatus} />
    </>
  );
}
