import { memo, type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Pdf, { type PdfProps, type PdfRef } from "react-native-pdf";
import { captureRef } from "react-native-view-shot";

import { estimateAspectRatio, parseOutline } from "@/core/reader/pdf-document";
import type { PageViewProps, PdfRenderer } from "@/services/reader/pdf-renderer";

const FIT_WIDTH_AND_HEIGHT = 2;
const CAPTURE_QUALITY = 0.8;

// Every native prop change reloads the document, so the library's component never renders twice.
const FrozenPdf = memo(Pdf, () => true);

function getPlatformProps({ width, pageCount = 1 }: PageViewProps): Partial<PdfProps> {
  // A non-default `minScale` makes each layout change refit the current page.
  if (Platform.OS === "ios") return { singlePage: true, spacing: 0, minScale: 0.25 };
  // Android's `singlePage` cannot change page. The spacing keeps neighbours unrendered, but shifts a one-page file.
  return { horizontal: true, enablePaging: true, spacing: pageCount > 1 ? Math.ceil(width) : 0 };
}

function NativePageView({ ref, ...props }: PageViewProps): ReactElement {
  const { fileUri, page, width, height } = props;
  const wrapperRef = useRef<View>(null);
  const pdfRef = useRef<PdfRef>(null);
  const latestProps = useRef(props);
  const isLoaded = useRef(false);
  const fittedPage = useRef<number | null>(null);
  const [extraWidth, setExtraWidth] = useState(0);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    // A `setPage` before the load is lost, so `handleLoad` sends the latest page.
    if (isLoaded.current) pdfRef.current?.setPage(page);
  }, [page]);

  useImperativeHandle(ref, () => ({
    captureImage: () => captureRef(wrapperRef, { format: "jpg", quality: CAPTURE_QUALITY }),
  }));

  const handleLoad: PdfProps["onLoadComplete"] = (pageCount, _path, size, tableContents) => {
    isLoaded.current = true;
    pdfRef.current?.setPage(latestProps.current.page);
    latestProps.current.onLoad({
      pageCount,
      aspectRatio: estimateAspectRatio(size.width, size.height),
      outline: parseOutline(tableContents, pageCount),
    });
  };

  function handlePageChange(shownPage: number, pageCount: number): void {
    // Without the limit, a page beyond the end would be requested for ever.
    const targetPage = Math.min(latestProps.current.page, pageCount);
    if (shownPage !== targetPage) {
      pdfRef.current?.setPage(targetPage);
    } else if (Platform.OS === "ios" && shownPage !== fittedPage.current) {
      // iOS fits a page only on layout, and would crop one that is larger than the last.
      fittedPage.current = shownPage;
      setExtraWidth((current) => 1 - current);
    }
  }

  return (
    <View ref={wrapperRef} collapsable={false} style={[styles.wrapper, { width: width + extraWidth, height }]}>
      <FrozenPdf
        ref={pdfRef}
        source={{ uri: fileUri }}
        page={page}
        fitPolicy={FIT_WIDTH_AND_HEIGHT}
        {...getPlatformProps(props)}
        style={styles.pdf}
        renderActivityIndicator={() => <View />}
        onLoadComplete={handleLoad}
        onPageChanged={handlePageChange}
        onError={() => latestProps.current.onError()}
      />
    </View>
  );
}

export function createNativePdfRenderer(): PdfRenderer {
  return { PageView: NativePageView };
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: "none" },
  pdf: { ...StyleSheet.absoluteFill, backgroundColor: "white" },
});
