import { findGrouping, getGroupingAccents, getGroupings } from "./groupings";
import { MAX_BEATS_PER_BAR } from "./metronome-settings";

function getAccentedBeats(grouping) {
  return getGroupingAccents(grouping).flatMap((accent, index) => (accent === "accent" ? [index + 1] : []));
}

test.each([
  ["3+3+3", [1, 4, 7]],
  ["2+2+3", [1, 3, 5]],
  ["7", [1]],
])("grouping %s accents beats %j", (grouping, expectedBeats) => {
  expect(getAccentedBeats(grouping)).toEqual(expectedBeats);
});

test("every offered grouping fills its bar", () => {
  for (let beatsPerBar = 1; beatsPerBar <= MAX_BEATS_PER_BAR; beatsPerBar++) {
    for (const grouping of getGroupings(beatsPerBar)) expect(getGroupingAccents(grouping)).toHaveLength(beatsPerBar);
  }
});

test("accents that were set one by one are recognised as a grouping", () => {
  expect(findGrouping(["accent", "normal", "accent", "normal", "normal"])).toBe("2+3");
});

test("a bar with a muted beat has no grouping", () => {
  expect(findGrouping(["accent", "mute", "accent", "normal"])).toBeUndefined();
});
