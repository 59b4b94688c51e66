import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { useLibraryStore, useStores } from "@/stores/store-hooks";

/** Loads the library, and shows `children` once it is ready. */
export function LibraryLoader({ children }: { children: ReactNode }): ReactNode {
  const { loadLibrary } = useStores().library.getState();
  const status = useLibraryStore((state) => state.status);

  useEffect(() => void loadLibrary(), [loadLibrary]);

  if (status === "ready") return children;
  if (status !== "failed") return <LoadingState label="Opening your library" />;
  return (
    <EmptyState
      icon={TriangleAlert}
      isError
      title="Your library couldn't be opened"
      description="Nothing has been changed or deleted. If this keeps happening, restart your device."
    >
      <Button label="Try again" variant="primary" onPress={loadLibrary} />
    </EmptyState>
  );
}
