import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACING } from "@/theme/metrics";
import { useWindowLayout } from "@/theme/useWindowLayout";

import { ClickOnlyNote } from "./ClickOnlyNote";

const MAX_COLUMN_WIDTH = 420;

interface PromptLayoutProps {
  figure: ReactNode;
  title: string;
  description: string;
  /** Callouts and buttons. */
  children: ReactNode;
}

/** An invitation to a session. Its buttons are at the bottom of a phone, and beside the text in landscape. */
export function PromptLayout({ figure, title, description, children }: PromptLayoutProps): ReactElement {
  const { widthClass, isLow } = useWindowLayout();
  const columnStyle = [styles.column, isLow && styles.lowColumn];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, isLow && styles.lowContent]}>
      <View style={[columnStyle, styles.introduction, widthClass === "narrow" && styles.narrowIntroduction]}>
        <View style={styles.figure}>{figure}</View>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="foregroundMedium" isCentered>
          {description}
        </Text>
      </View>
      <View style={columnStyle}>
        {children}
        <ClickOnlyNote />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md, padding: SPACING.md },
  lowContent: { flexDirection: "row", gap: SPACING.xl },
  column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, gap: SPACING.sm },
  lowColumn: { flexShrink: 1 },
  introduction: { alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  figure: { marginBottom: SPACING.xs },
  narrowIntroduction: { flexGrow: 1 },
});
