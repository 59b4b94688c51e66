import { createContext, useContext, useEffect } from "react";

/** Marks the surrounding sheet as having unsaved changes. `null` outside a sheet. */
export const SheetContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

export function useIsInSheet(): boolean {
  return useContext(SheetContext) !== null;
}

/** While true, the surrounding sheet asks before the user dismisses it. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(SheetContext);
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
