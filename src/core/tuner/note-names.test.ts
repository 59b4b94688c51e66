import { formatNoteName, formatSpokenNoteName, getNoteName } from "./note-names";

test.each([
  ["sharps", "C4 C♯4 D4 D♯4 E4 F4 F♯4 G4 G♯4 A4 A♯4 B4"],
  ["flats", "C4 D♭4 D4 E♭4 E4 F4 G♭4 G4 A♭4 A4 B♭4 B4"],
  ["solfege", "Do4 Do♯4 Re4 Re♯4 Mi4 Fa4 Fa♯4 Sol4 Sol♯4 La4 La♯4 Si4"],
  ["german", "C4 Cis4 D4 Es4 E4 F4 Fis4 G4 As4 A4 B4 H4"],
])("names the octave from middle C in %s", (naming, expectedNames) => {
  const names = Array.from({ length: 12 }, (_, index) => formatNoteName(getNoteName(60 + index, naming)));
  expect(names.join(" ")).toBe(expectedNames);
});

test("spells an accidental out for screen readers", () => {
  expect(formatSpokenNoteName(getNoteName(70, "flats"))).toBe("B flat 4");
});
