import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { z } from "zod";

import { advanceTime, pressControl } from "@test/support/render-app";

import { Button } from "./Button";
import { NameSheet } from "./NameSheet";
import { OverlayProvider } from "./OverlayProvider";

function NamePrompt({ onSubmit }) {
  const [isOpen, setOpen] = useState(false);
  const schema = z.string().trim().min(1, "Enter a name");
  return (
    <>
      <Button label="Rename" onPress={() => setOpen(true)} />
      <NameSheet
        isOpen={isOpen}
        title="Rename set"
        submitLabel="Save"
        schema={schema}
        onSubmit={onSubmit}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

async function openSheet(onSubmit = jest.fn()) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <View>
        <OverlayProvider>
          <NamePrompt onSubmit={onSubmit} />
        </OverlayProvider>
      </View>
    </SafeAreaInsetsContext>,
  );
  await pressControl("Rename");
}

afterEach(() => jest.restoreAllMocks());

test("hides the screen beneath it from screen readers", async () => {
  await openSheet();
  expect(screen.queryByRole("button", { name: "Rename" })).toBeNull();
});

test("consumes the back button and closes", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  act(() => expect(handleBackPress()).toBe(true));
  await advanceTime(500);
  expect(screen.queryByText("Rename set", { includeHiddenElements: true })).toBeNull();
});

test("keeps typed text when the user declines to discard it", async () => {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText("Name"), "Recital");
  await pressControl("Close");
  await pressControl("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Recital");
});

test("starts empty when reopened straight after a discard", async () => {
  await openSheet();
  fireEvent.changeText(screen.getByLabelText("Name"), "Recital");
  await pressControl("Close");
  await pressControl("Discard");
  await pressControl("Rename");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("shows the schema's message for an invalid name", async () => {
  await openSheet();
  await pressControl("Save");
  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
});

test("submits the parsed name", async () => {
  const onSubmit = jest.fn();
  await openSheet(onSubmit);
  fireEvent.changeText(screen.getByLabelText("Name"), " Recital ");
  await pressControl("Save");
  expect(onSubmit).toHaveBeenCalledWith("Recital");
});
