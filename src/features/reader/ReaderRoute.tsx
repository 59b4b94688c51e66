import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import type { AppStores } from "@/stores/app-stores";
import type { ReaderSession } from "@/stores/reader-state";
import { useStores } from "@/stores/store-hooks";

/** A link can push a screen over the route. The next focus then resumes the session, so that a set does not restart. */
function createFocusEffect({ reader, annotations }: AppStores, scoreId: string, setId?: string): () => () => void {
  const { openReader, resumeSession, closeReader } = reader.getState();
  let interruptedSession: ReaderSession | null = null;

  return () => {
    if (interruptedSession === null) void openReader(scoreId, setId);
    else resumeSession(interruptedSession);

    return () => {
      interruptedSession = reader.getState().session;
      closeReader();
      annotations.getState().releaseAnnotations();
    };
  };
}

/** Opens the reader while the route is focused. `ReaderHost` draws it. */
export function ReaderRoute(): null {
  const { scoreId, setId } = useLocalSearchParams<{ scoreId: string; setId?: string }>();
  const stores = useStores();
  useFocusEffect(useMemo(() => createFocusEffect(stores, scoreId, setId), [stores, scoreId, setId]));
  return null;
}
