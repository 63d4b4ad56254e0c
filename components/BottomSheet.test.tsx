import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Modal, TextInput } from "react-native";

import { i18n } from "@/lib/i18n";

import { Button } from "./Button";
import { ConfirmSheet } from "./ConfirmSheet";
import { SheetDiscardGuard } from "./SheetDiscardGuard";

const QUESTION = "Discard what you entered?";

function NameForm() {
  const [name, setName] = useState("");
  return (
    <>
      <SheetDiscardGuard hasInput={name !== ""} />
      <TextInput aria-label="Name" value={name} onChangeText={setName} />
    </>
  );
}

function NameSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    <I18nextProvider i18n={i18n}>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        title="Rename"
        isOpen={isOpen}
        onClose={closeSheet}
        confirm={{ label: "Save", onPress: closeSheet }}
      >
        <NameForm />
      </ConfirmSheet>
    </I18nextProvider>
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

function renderSheetWithInput() {
  render(<NameSheet />);
  fireEvent.changeText(screen.getByLabelText("Name"), "Rent");
}

beforeAll(() => i18n.changeLanguage("en"));

test("a sheet without input closes without a confirmation", () => {
  render(<NameSheet />);

  pressButton("Close");

  expect(screen.queryByRole("heading")).toBeNull();
});

test.each([
  ["the close button", () => pressButton("Close")],
  ["the cancel button", () => pressButton(i18n.t("common.dismiss"))],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose")],
])("%s asks before discarding input", (_, closeSheet) => {
  renderSheetWithInput();

  closeSheet();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test("cancelling the discard confirmation keeps the input", () => {
  renderSheetWithInput();
  pressButton("Close");

  pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rent");
});

test("a discarded sheet opens again with an empty form", () => {
  renderSheetWithInput();
  pressButton("Close");
  pressButton("Discard and close");

  pressButton("Open");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("saving closes the sheet without the discard confirmation", () => {
  renderSheetWithInput();

  pressButton("Save");

  expect(screen.queryByRole("heading")).toBeNull();
});
