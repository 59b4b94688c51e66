import { Portal } from "@gorhom/portal";
import { Fragment, type ReactElement, type ReactNode, useId } from "react";

/** Draws `children` in the `OverlayProvider`, above every earlier overlay. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  // The portal host sets no keys, so one overlay would take over the state of another that it replaces.
  const key = useId();
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}
