import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";

const TopmostOverlayIdContext = createContext<string | undefined>(undefined);
const SetOverlayIdsContext = createContext<(update: (ids: string[]) => string[]) => void>(() => {});

/** Draws sheets and dialogs above `children`, which it hides from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <TopmostOverlayIdContext value={overlayIds.at(-1)}>
        <PortalProvider>
          {/* Without collapsable={false}, a change of aria-hidden would reattach every native child. */}
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </TopmostOverlayIdContext>
    </SetOverlayIdsContext>
  );
}

export function useIsOverlayOpen(): boolean {
  return useContext(TopmostOverlayIdContext) !== undefined;
}

/**
 * While `isOpen`, registers the caller as an overlay. Returns true while it is the topmost one, which alone receives
 * Android's back button and must alone be visible to screen readers.
 */
export function useOverlayRegistration(isOpen: boolean, onBackPress: () => void): boolean {
  const id = useId();
  const setOverlayIds = useContext(SetOverlayIdsContext);
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isOpen) return;
    setOverlayIds((ids) => [...ids, id]);
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => {
      setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
      subscription.remove();
    };
  }, [id, isOpen, setOverlayIds]);

  return useContext(TopmostOverlayIdContext) === id;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
