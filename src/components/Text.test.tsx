import { render, screen } from "@testing-library/react-native";

import { Text } from "./Text";

test("sharps and flats are drawn as symbols", () => {
  render(<Text>F♯, B♭ and E♭</Text>);
  const symbols = screen.getAllByTestId(/-symbol$/, { includeHiddenElements: true });
  expect(symbols.map(({ props }) => props.testID)).toEqual(["sharp-symbol", "flat-symbol", "flat-symbol"]);
});

test("a drawn accidental stays in the text for screen readers", () => {
  render(<Text>Sounding B♭4</Text>);
  expect(screen.getByText("Sounding B♭4")).toBeOnTheScreen();
});
