import { type ReactElement, useRef } from "react";
import { ActivityIndicator, PixelRatio, StyleSheet, View } from "react-native";

import { A4_ASPECT_RATIO } from "@/core/reader/pdf-document";
import type { InspectionRequest } from "@/services/library/pdf-inspector";
import type { PageViewHandle } from "@/services/reader/pdf-renderer";
import { useRetainedPageViews } from "@/services/reader/useRetainedPageViews";
import { useServices } from "@/services/services-context";
import { useImportStore } from "@/stores/store-hooks";
import { RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme-context";

/** Android draws a view of this size in a few tiles, so the page is ready when the thumbnail is captured. */
const MAX_HEIGHT_PIXELS = 512;
const MAX_HEIGHT = 200;
const PAGE_HEIGHT = Math.min(MAX_HEIGHT, Math.floor(MAX_HEIGHT_PIXELS / PixelRatio.get()));
const PAGE_WIDTH = Math.round(PAGE_HEIGHT * A4_ASPECT_RATIO);

/** The first page of the PDF that is being validated, over the hidden views of earlier ones. */
export function InspectionViews(): ReactElement {
  const colors = useColors();
  const request = useImportStore((state) => state.inspectionRequest);
  const isImporting = useImportStore((state) => state.progress !== null);
  const { views, postponeUnmount } = useRetainedPageViews(request === null ? [] : [request]);
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.frame, { backgroundColor: colors.backgroundControl, borderColor: colors.divider }]}
    >
      <ActivityIndicator animating={isImporting} color={colors.foregroundMedium} />
      {views.map(({ item, isHidden }) => (
        <InspectionView key={item.key} request={item} isHidden={isHidden} onLoad={() => postponeUnmount(item.key)} />
      ))}
    </View>
  );
}

interface InspectionViewProps {
  request: InspectionRequest;
  isHidden: boolean;
  onLoad(): void;
}

function InspectionView({ request, isHidden, onLoad }: InspectionViewProps): ReactElement {
  const { PageView } = useServices().pdfRenderer;
  const viewRef = useRef<PageViewHandle>(null);
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, isHidden && styles.hiddenView]}>
      <PageView
        ref={viewRef}
        fileUri={request.fileUri}
        page={1}
        width={PAGE_WIDTH}
        height={PAGE_HEIGHT}
        onLoad={(document) => {
          onLoad();
          request.reportLoad(document, async () => viewRef.current?.captureImage() ?? null);
        }}
        onError={request.reportError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.small,
    overflow: "hidden",
  },
  hiddenView: { opacity: 0 },
});
