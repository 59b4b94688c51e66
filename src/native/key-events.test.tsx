import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createNativeKeyEvents } from "./key-events";

/** The native module under the library's real hook. Each start adds a view, and an arrow takes its focus on Android. */
const mockNative = { listeners: new Map(), viewCount: 0, hasFocus: false };

jest.mock("expo", () => ({
  useEventListener: (_module, eventName, listener) => mockNative.listeners.set(eventName, listener),
  requireNativeModule: () => ({
    startListening: () => Object.assign(mockNative, { viewCount: mockNative.viewCount + 1, hasFocus: true }),
    stopListening: () =>
      Object.assign(mockNative, { viewCount: Math.max(0, mockNative.viewCount - 1), hasFocus: false }),
  }),
}));

const KEY_CODES = Platform.select({
  ios: { PageDown: "78", ArrowRight: "79" },
  android: { PageDown: "93", ArrowRight: "22" },
});

function pressKey(key, repeat = false) {
  if (!mockNative.hasFocus) return;
  mockNative.hasFocus = Platform.OS === "ios" || !key.startsWith("Arrow");
  act(() => mockNative.listeners.get("onKeyPress")({ key: KEY_CODES[key], repeat }));
}

function renderListener() {
  const { KeyListener } = createNativeKeyEvents();
  const keyPresses = [];
  render(<KeyListener onKeyPress={(keyPress) => keyPresses.push(keyPress)} />);
  return keyPresses;
}

test("a key arrives by name, with its repeat flag", () => {
  const keyPresses = renderListener();
  pressKey("PageDown", true);
  expect(keyPresses).toEqual([{ key: "PageDown", isRepeat: true }]);
});

test("keys still arrive after an arrow", () => {
  const keyPresses = renderListener();
  pressKey("ArrowRight");
  pressKey("ArrowRight");
  expect(keyPresses).toHaveLength(2);
});

test("no native view is left after unmounting", () => {
  renderListener();
  pressKey("ArrowRight");
  pressKey("ArrowRight");
  screen.unmount();
  expect(mockNative.viewCount).toBe(0);
});
