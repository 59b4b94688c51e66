import * as KeepAwake from "expo-keep-awake";
import * as Network from "expo-network";
import { AppState } from "react-native";

import { createNativeAppLifecycle, createNativeKeepAwake, createNativeNetwork } from "./system-services";

jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test("an inactive app still counts as in the foreground", () => {
  const listener = jest.fn();
  AppState.currentState = "active";
  createNativeAppLifecycle().subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const state of ["inactive", "active", "inactive", "background", "active"]) {
    AppState.currentState = state;
    handleChange(state);
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a network without internet access counts as online", async () => {
  const listener = jest.fn();
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  createNativeNetwork().subscribe(listener);
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([[true]]);
});

test("a late initial network state does not replace a newer one", async () => {
  const listener = jest.fn();
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  createNativeNetwork().subscribe(listener);
  Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([[false]]);
});

test("a keep-awake lock that Android rejected can still be released", async () => {
  KeepAwake.activateKeepAwakeAsync.mockRejectedValue(new Error("No activity"));
  KeepAwake.deactivateKeepAwake.mockRejectedValue(new Error("No activity"));
  createNativeKeepAwake().acquireLock("reader")();
  await jest.runAllTimersAsync();
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith("reader");
});
