import { memo, type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type AnnotationStroke, formatStrokePath, STROKE_WIDTHS } from "@/core/reader/annotations";
import type { Size } from "@/core/reader/geometry";
import { type PageAddress, selectPageStrokes } from "@/stores/annotation-state";
import { useAnnotationStore } from "@/stores/store-hooks";

import { INK_OPACITIES, INKS } from "./ink";

interface AnnotationLayerProps extends PageAddress {
  size: Size;
}

type StrokePathProps = Omit<AnnotationStroke, "id"> & { size: Size };

const StrokePath = memo(function StrokePath({ tool, colour, points, size }: StrokePathProps): ReactElement {
  return (
    <Path
      testID="annotation-stroke"
      d={formatStrokePath(points, size)}
      fill="none"
      stroke={INKS[colour].color}
      strokeOpacity={INK_OPACITIES[tool]}
      strokeWidth={STROKE_WIDTHS[tool] * size.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

function SavedStrokes({ size, ...address }: AnnotationLayerProps): ReactElement | null {
  const strokes = useAnnotationStore((state) => selectPageStrokes(state, address));
  if (strokes.length === 0) return null;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {strokes.map(({ id, tool, colour, points }) => (
        <StrokePath key={id} tool={tool} colour={colour} points={points} size={size} />
      ))}
    </Svg>
  );
}

function DraftStroke({ scoreId, page, size }: AnnotationLayerProps): ReactElement | null {
  const points = useAnnotationStore(({ draft }) =>
    draft?.scoreId === scoreId && draft.page === page ? draft.points : null,
  );
  const tool = useAnnotationStore((state) => state.tool);
  const colours = useAnnotationStore((state) => state.colours);
  if (points === null || tool === "eraser") return null;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <StrokePath tool={tool} colour={colours[tool]} points={points} size={size} />
    </Svg>
  );
}

/** Android rasterises a whole `Svg` on each change, so the draft has its own. */
export const AnnotationLayer = memo(function AnnotationLayer(props: AnnotationLayerProps): ReactElement {
  const loadAnnotations = useAnnotationStore((state) => state.loadAnnotations);
  useEffect(() => void loadAnnotations(props.scoreId), [loadAnnotations, props.scoreId]);
  return (
    <>
      <SavedStrokes {...props} />
      <DraftStroke {...props} />
    </>
  );
});
