import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { useStores } from "@/stores/store-hooks";

/** Opens the reader while the route is focused. `ReaderHost` draws it. */
export function ReaderRoute(): null {
  const { scoreId, setId } = useLocalSearchParams<{ scoreId: string; setId?: string }>();
  const { reader, annotations } = useStores();

  useFocusEffect(
    useCallback(() => {
      void reader.getState().openReader(scoreId, setId);
      return () => {
        reader.getState().closeReader();
        annotations.getState().releaseAnnotations();
      };
    }, [reader, annotations, scoreId, setId]),
  );

  return null;
}
