import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform, TextInput } from "react-native";

import "@/lib/i18n";

import { usePreferences } from "@/lib/preferences";

import { AmountField } from "./AmountField";
import { CodeInput } from "./CodeInput";
import { TextField } from "./TextField";
import { SheetShownContext } from "./useAutoFocus";

test("an amount loses one digit a backspace when the input discards the regrouped text", async () => {
  function Form() {
    const [value, setValue] = useState("25.000");
    return <AmountField label="Tutar" currency="TRY" value={value} onChangeText={setValue} />;
  }
  await act(async () => usePreferences.setState({ language: "tr" }));
  render(<Form />);

  fireEvent.changeText(screen.getByLabelText("Tutar"), "25.00");
  fireEvent.changeText(screen.getByLabelText("Tutar"), "25.0");

  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("250");
});

test("the code field keeps the cursor that Android's Paste needs", () => {
  render(<CodeInput label="Kod" length={6} value="" onChangeText={() => {}} />);

  expect(screen.getByLabelText("Kod")).toHaveProp("caretHidden", Platform.OS === "ios");
});

test("a field in a sheet takes focus only once the sheet is shown", () => {
  const buildSheet = (isShown) => (
    <SheetShownContext value={isShown}>
      <TextField label="Ad" autoFocus />
    </SheetShownContext>
  );
  render(buildSheet(false));
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  screen.rerender(buildSheet(true));

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
