import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import type { OutlineEntry } from "@/core/reader/pdf-document";
import { SPACING } from "@/theme/metrics";

/** A songbook lists hundreds of entries, and mounting them all would delay the sheet. */
const INITIAL_ROW_COUNT = 40;
const MAX_INDENT_DEPTH = 3;

interface OutlineListProps {
  outline: OutlineEntry[];
  onSelectPage(page: number): void;
}

export function OutlineList({ outline, onSelectPage }: OutlineListProps): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  const entries = isExpanded ? outline : outline.slice(0, INITIAL_ROW_COUNT);
  return (
    <Section title="Contents">
      <RowGroup>
        {entries.map(({ title, page, depth }, index) => (
          <Row
            key={index}
            title={title}
            value={`Page ${page}`}
            trailing={null}
            style={{ paddingLeft: SPACING.md * (1 + Math.min(depth, MAX_INDENT_DEPTH)) }}
            onPress={() => onSelectPage(page)}
          />
        ))}
      </RowGroup>
      {entries.length < outline.length && (
        <Button label={`Show all ${outline.length}`} onPress={() => setExpanded(true)} />
      )}
    </Section>
  );
}
