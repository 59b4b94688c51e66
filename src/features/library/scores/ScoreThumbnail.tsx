import FileMusic from "lucide-react-native/icons/file-music";
import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import type { ReactElement } from "react";
import { type DimensionValue, Image, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { getThumbnailPath } from "@/core/library/file-layout";
import { useServices } from "@/services/services-context";
import { useLibraryStore } from "@/stores/store-hooks";
import { createThemedStyles } from "@/theme/theme-context";

interface ScoreThumbnailProps {
  scoreId: string;
  width: DimensionValue;
  iconSize?: number;
}

/** The first page, over a placeholder that shows while the image is absent or loading. */
export function ScoreThumbnail({ scoreId, width, iconSize = 20 }: ScoreThumbnailProps): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const revision = useLibraryStore((state) => state.thumbnailRevisions.get(scoreId));
  const isFileMissing = useLibraryStore((state) => state.missingFileScoreIds.has(scoreId));
  return (
    <View aria-hidden style={[styles.page, isFileMissing && styles.missingPage, { width }]}>
      <Icon
        icon={isFileMissing ? FileQuestionMark : FileMusic}
        size={iconSize}
        color={isFileMissing ? "warning" : "foregroundLow"}
      />
      {revision !== undefined && !isFileMissing && (
        // The key keeps a recycled row from showing its previous score's page.
        <Image
          key={scoreId}
          testID="score-thumbnail"
          // The fragment is part of the image cache key, and not of the file path.
          source={{ uri: `${fileStore.getUri(getThumbnailPath(scoreId))}#${revision}` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    aspectRatio: 3 / 4,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundControl,
  },
  missingPage: { backgroundColor: colors.warningBackground },
}));
