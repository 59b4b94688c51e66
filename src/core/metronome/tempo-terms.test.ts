import { getTempoTerm } from "./tempo-terms";

test.each([
  [17, "Grave"],
  [50, "Largo"],
  [72, "Adagio"],
  [119, "Moderato"],
  [120, "Allegro"],
  [600, "Prestissimo"],
])("%d BPM is %s", (pulseBpm, expectedTerm) => {
  expect(getTempoTerm(pulseBpm)).toBe(expectedTerm);
});
