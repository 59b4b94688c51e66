import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";

const IsOverlayOpenContext = createContext(false);
const SetOverlayCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Draws sheets and dialogs above `children`, which it hides from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const isOverlayOpen = overlayCount > 0;
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <IsOverlayOpenContext value={isOverlayOpen}>
        <PortalProvider>
          {/* Without collapsable={false}, a change of aria-hidden would reattach every native child. */}
          <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </IsOverlayOpenContext>
    </SetOverlayCountContext>
  );
}

export function useIsOverlayOpen(): boolean {
  return useContext(IsOverlayOpenContext);
}

/** While `isOpen`, counts the caller as an overlay and gives it Android's back button. The newest one receives it. */
export function useOverlayRegistration(isOpen: boolean, onBackPress: () => void): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isOpen) return;
    setOverlayCount((count) => count + 1);
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => {
      setOverlayCount((count) => count - 1);
      subscription.remove();
    };
  }, [isOpen, setOverlayCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
