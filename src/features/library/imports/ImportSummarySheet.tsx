import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Copy from "lucide-react-native/icons/copy";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { type ImportFailureReason, MAX_PDF_GIGABYTES } from "@/core/library/import-checks";
import { formatCount } from "@/core/shared/format-count";
import type { ImportResult } from "@/stores/import-store";

const UNOPENABLE_TITLE = "This PDF can't be opened";

const FAILURE_MESSAGES: Record<ImportFailureReason, { title: string; cause: string }> = {
  "not-pdf": { title: UNOPENABLE_TITLE, cause: "The file is empty or isn't a PDF. Download or export it again." },
  unopenable: { title: UNOPENABLE_TITLE, cause: "The file is damaged or needs a password. Try another copy." },
  "too-large": {
    title: "This PDF is too large",
    cause: `The limit is ${MAX_PDF_GIGABYTES} GB. Split the file and import its parts.`,
  },
  "storage-full": { title: "Not enough space", cause: "Free some space on your device, then try again." },
  "storage-failed": {
    title: "This PDF couldn't be saved",
    cause: "Check that the file is downloaded and that your device has free space, then try again.",
  },
};

const TOTALS = [
  { status: "imported", icon: CircleCheck, format: (count: number) => `${formatCount(count, "score")} imported` },
  { status: "duplicate", icon: Copy, format: (count: number) => `${formatCount(count, "duplicate")} skipped` },
  { status: "cancelled", icon: CircleX, format: (count: number) => `${formatCount(count, "file")} cancelled` },
];

function getTitle(results: readonly ImportResult[]): string {
  const [result] = results;
  if (results.length === 1 && result?.status === "failed") return FAILURE_MESSAGES[result.reason].title;
  return results.some(({ status }) => status === "cancelled") ? "Import cancelled" : "Import finished";
}

interface ImportSummarySheetProps {
  results: readonly ImportResult[] | null;
  onClose(): void;
}

export function ImportSummarySheet({ results, onClose }: ImportSummarySheetProps): ReactElement {
  return (
    <Sheet isOpen={results !== null} title={getTitle(results ?? [])} onClose={onClose}>
      {results && <ResultList results={results} />}
      <Button label="Done" variant="primary" onPress={onClose} />
    </Sheet>
  );
}

function ResultList({ results }: { results: readonly ImportResult[] }): ReactElement {
  const totalRows = TOTALS.flatMap(({ status, icon, format }) => {
    const count = results.filter((result) => result.status === status).length;
    return count > 0 ? <Row key={status} icon={icon} title={format(count)} /> : [];
  });
  const failureRows = results.flatMap((result, index) => {
    if (result.status !== "failed") return [];
    const { title, cause } = FAILURE_MESSAGES[result.reason];
    // The sheet's title already names the failure of a single file.
    const description = results.length === 1 ? cause : `${title}. ${cause}`;
    return <Row key={index} icon={FileX} title={result.fileName} description={description} />;
  });

  if (results.length === 1) return <RowGroup>{failureRows}</RowGroup>;
  return (
    <>
      {totalRows.length > 0 && <RowGroup>{totalRows}</RowGroup>}
      {failureRows.length > 0 && (
        <Section title={`${formatCount(failureRows.length, "file")} not imported`}>
          <RowGroup>{failureRows}</RowGroup>
        </Section>
      )}
    </>
  );
}
