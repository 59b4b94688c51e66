import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { useStores } from "@/stores/store-hooks";

import { BackupSheet } from "./BackupSheet";

export function BackupSection(): ReactElement {
  const { createBackup, chooseBackup } = useStores().backup.getState();
  return (
    <Section title="Backup" footnote="Attacca keeps nothing in the cloud, so a backup is your only spare copy.">
      <RowGroup>
        <Row
          icon={Archive}
          title="Back up everything"
          description="Scores, markings and settings in one file"
          onPress={createBackup}
        />
        <Row
          icon={ArchiveRestore}
          title="Restore from a backup"
          description="Adds what is missing and deletes nothing"
          onPress={chooseBackup}
        />
      </RowGroup>
      <BackupSheet />
    </Section>
  );
}
