import { useEffect, useState } from "react";

import { getRequiredPages, type PageSlot, type ScorePage } from "@/core/reader/page-pool";
import type { Scene } from "@/core/reader/scene";
import { createPageScheduler } from "@/services/reader/page-scheduler";
import { useServices } from "@/services/services-context";
import type { ReaderSession } from "@/stores/reader-state";
import { useReaderStore } from "@/stores/store-hooks";

/** The pool of page views for `scene`. A score whose file failed has none, so a retry mounts new ones. */
export function usePageSlots(session: ReaderSession | null, scene: Scene | null): PageSlot[] {
  const services = useServices();
  const fileErrors = useReaderStore((state) => state.fileErrorsByScoreId);
  const [slots, setSlots] = useState<PageSlot[]>([]);
  const [scheduler] = useState(() => createPageScheduler(services, setSlots));

  useEffect(() => {
    if (session === null || scene === null) return scheduler.requirePages({ visiblePages: [], waitingPages: [] });
    const isReadable = ({ score }: ScorePage): boolean => !fileErrors.has(score.id);
    const { visiblePages, waitingPages } = getRequiredPages(session.scores, session.score, scene);
    scheduler.requirePages({
      visiblePages: visiblePages.filter(isReadable),
      waitingPages: waitingPages.filter(isReadable),
    });
  }, [scheduler, session, scene, fileErrors]);

  return slots;
}
