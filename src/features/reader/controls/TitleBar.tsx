import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Maximize from "lucide-react-native/icons/maximize";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigation";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { selectReaderData } from "@/stores/reader-data-slice";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore, useStores } from "@/stores/store-hooks";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { BlurredBar } from "./BlurredBar";
import { BookmarkSheet } from "./BookmarkSheet";
import { SetSheet } from "./SetSheet";

export const TITLE_BAR_HEIGHT = 52;
/** The bar covers the music, so its text grows less than the rest of the app's. */
const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface SessionProps {
  session: ReaderSession;
}

/** The top bar with its Back button. On iOS the reader has no other exit. */
export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  return (
    <BlurredBar edge="top" style={styles.bar}>
      <IconButton icon={ChevronLeft} label="Back" color="foregroundHigh" onPress={navigateBack} />
      {children}
    </BlurredBar>
  );
}

export function TitleBar({ session, hasPages }: SessionProps & { hasPages: boolean }): ReactElement {
  return (
    <BackBar>
      {session.setName === null ? (
        <ScoreTitle session={session} />
      ) : (
        <SetTitle session={session} setName={session.setName} />
      )}
      {hasPages && <PageActions session={session} />}
    </BackBar>
  );
}

function ScoreTitle({ session: { score } }: SessionProps): ReactElement {
  return (
    <View style={styles.titles}>
      <Text variant="bodyStrong" role="heading" {...TEXT_LIMITS}>
        {score.title}
      </Text>
      {score.composer !== null && (
        <Text variant="caption" color="foregroundMedium" {...TEXT_LIMITS}>
          {score.composer}
        </Text>
      )}
    </View>
  );
}

function SetTitle({ session, setName }: SessionProps & { setName: string }): ReactElement {
  const { scores, score } = session;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const positionLabel = `${scores.indexOf(score) + 1} of ${scores.length}`;
  return (
    <>
      <Touchable
        aria-label={`${score.title}, ${positionLabel} in ${setName}`}
        accessibilityHint="Lists the pieces of the set"
        style={styles.titles}
        onPress={() => setSheetOpen(true)}
      >
        <Text variant="bodyStrong" {...TEXT_LIMITS}>
          {score.title}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="caption" color="foregroundMedium" {...TEXT_LIMITS} style={styles.setName}>
            {setName}
          </Text>
          <Text variant="caption" color="foregroundMedium" isTabular {...TEXT_LIMITS} style={styles.setPosition}>
            · {positionLabel}
          </Text>
          <Icon icon={ChevronDown} size={14} />
        </View>
      </Touchable>
      <SetSheet session={session} title={setName} isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
}

function PageActions({ session }: SessionProps): ReactElement {
  const { score, position } = session;
  const { reader, annotations } = useStores();
  const { setMode } = reader.getState();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isBookmarked = useReaderStore((state) =>
    selectReaderData(state, score.id).bookmarks.some(({ page }) => page === position.page),
  );

  async function startAnnotating(): Promise<void> {
    if (await annotations.getState().startEditing(score.id)) setMode("annotating");
  }

  return (
    <>
      <IconButton icon={Pencil} label="Markings" color="foregroundHigh" onPress={startAnnotating} />
      <IconButton
        icon={Bookmark}
        label="Bookmarks"
        color="foregroundHigh"
        isIconFilled={isBookmarked}
        onPress={() => setSheetOpen(true)}
      />
      <IconButton icon={Maximize} label="Fullscreen" color="foregroundHigh" onPress={() => setMode("fullscreen")} />
      <BookmarkSheet session={session} isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TITLE_BAR_HEIGHT, flexDirection: "row", alignItems: "center", marginHorizontal: -SPACING.xxs },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: SPACING.xxs },
  subtitle: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
  setName: { flexShrink: 1 },
  setPosition: { flexShrink: 0 },
});
