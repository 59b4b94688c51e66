import { NavigationBar } from "expo-navigation-bar";
import { lockAsync, unlockAsync } from "expo-screen-orientation";
import { Platform, StatusBar } from "react-native";

import { createNativeDisplay } from "./display";

jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock("expo-screen-orientation", () => ({
  OrientationLock: { PORTRAIT_UP: "portrait-up", LANDSCAPE: "landscape" },
  lockAsync: jest.fn(async () => {
    throw new Error("This device does not support the requested orientation");
  }),
  unlockAsync: jest.fn(async () => {}),
}));

test("the system bars are hidden until the release, the navigation bar on Android only", () => {
  const pushEntry = jest.spyOn(StatusBar, "pushStackEntry");
  const popEntry = jest.spyOn(StatusBar, "popStackEntry");
  createNativeDisplay().hideSystemBars()();
  expect(pushEntry).toHaveBeenCalledWith(expect.objectContaining({ hidden: true }));
  expect(popEntry).toHaveBeenCalledWith(pushEntry.mock.results[0].value);
  expect(NavigationBar.setHidden.mock.calls).toEqual(Platform.OS === "android" ? [[true], [false]] : []);
});

test("a refused orientation lock is still released", () => {
  createNativeDisplay().lockOrientation("landscape")();
  expect(lockAsync).toHaveBeenCalledWith("landscape");
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});
