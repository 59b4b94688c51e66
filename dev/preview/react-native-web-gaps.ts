import { BackHandler, TextInput } from "react-native";

/** Supplies what the app takes from a phone and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  // The bottom sheet's text input calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  addEscapeKeyAsBackButton();
  preventClippedViewScrolling();
}

/** A browser scrolls even `overflow: hidden` to reveal a focused field, which displaces a sheet that is sliding in. */
function preventClippedViewScrolling(): void {
  window.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
    },
    true,
  );
}

function addEscapeKeyAsBackButton(): void {
  const handlers: (() => boolean)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => boolean) {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    },
  });
  window.addEventListener("keydown", ({ key }) => key === "Escape" && handlers.some((handler) => handler()), true);
}
