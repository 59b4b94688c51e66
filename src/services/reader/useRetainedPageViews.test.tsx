import { act, renderHook } from "@testing-library/react-native";

import { ServicesContext } from "../services-context";
import { useRetainedPageViews } from "./useRetainedPageViews";
import { createSystemClock } from "../system/clock";

const [FIRST, SECOND] = [{ key: "first" }, { key: "second" }];

function renderViews(initialProps) {
  const services = { clock: createSystemClock() };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(useRetainedPageViews, { initialProps, wrapper });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test("a removed item stays, hidden and in mount order, for 10 s", () => {
  const { result, rerender } = renderViews([FIRST]);
  rerender([SECOND]);
  advanceTime(9999);
  expect(result.current.views).toEqual([
    { item: FIRST, isHidden: true },
    { item: SECOND, isHidden: false },
  ]);
  advanceTime(1);
  expect(result.current.views).toEqual([{ item: SECOND, isHidden: false }]);
});

test("a hidden view that loads late gets 10 s from its load", () => {
  const { result, rerender } = renderViews([FIRST]);
  rerender([]);
  advanceTime(4000);
  result.current.postponeUnmount(FIRST.key);
  advanceTime(9999);
  expect(result.current.views).toHaveLength(1);
});

test("an item that returns is not unmounted", () => {
  const { result, rerender } = renderViews([FIRST]);
  rerender([]);
  rerender([FIRST]);
  advanceTime(20_000);
  expect(result.current.views).toEqual([{ item: FIRST, isHidden: false }]);
});

test("only the 12 newest hidden views are kept", () => {
  const items = Array.from({ length: 15 }, (_, index) => ({ key: String(index) }));
  const { result, rerender } = renderViews(items);
  rerender([]);
  expect(result.current.views.map(({ item }) => item)).toEqual(items.slice(3));
});
