import { type ReactElement, useEffect, useState } from "react";

import { Overlay } from "./Overlay";
import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from "./SheetPanel";

/**
 * A bottom sheet as tall as its content. `children` mount afresh on each opening, at the app's root: keep a form's
 * state inside them, and use `router` there, not navigation hooks.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const [presentation, setPresentation] = useState({ isOpen, isMounted: isOpen, openCount: 0 });

  if (isOpen !== presentation.isOpen) {
    setPresentation({ isOpen, isMounted: true, openCount: presentation.openCount + Number(isOpen) });
  }

  useEffect(() => {
    if (presentation.isOpen || !presentation.isMounted) return;
    const timer = setTimeout(() => setPresentation({ ...presentation, isMounted: false }), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [presentation]);

  if (!presentation.isMounted) return null;
  return (
    <Overlay key={presentation.openCount}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
