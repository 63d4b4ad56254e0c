import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";

import { i18n } from "@/lib/i18n";

import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

/** Returns the options that reached the platform's picker. */
function openCalendar(props) {
  render(
    <datePicker.Calendar
      label="Bitiş"
      value="2027-01-31"
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
  );
  return (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test("the day opens as that day on the phone's calendar", () => {
  expect(openCalendar({}).value).toEqual(new Date(2027, 0, 31));
});

test.each([0, 23])("a pick at %d o'clock on the phone is that calendar day", (hour) => {
  const onChange = jest.fn();

  openCalendar({ onChange }).onValueChange({}, new Date(2027, 0, 15, hour));

  expect(onChange).toHaveBeenLastCalledWith("2027-01-15");
});

test("the whole of the last allowed day can be picked", () => {
  const { maximumDate } = openCalendar({ maximumDate: "2027-01-31" });

  expect(maximumDate).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
});

test("days before 1970 can be picked", () => {
  expect(openCalendar({ maximumDate: "2027-01-31" }).minimumDate).toEqual(new Date(1900, 0, 1));
});

if (Platform.OS === "ios") {
  test.each([
    [320, "spinner"],
    [375, "inline"],
  ])("a window of %d points gets the %s display", (width, expectedDisplay) => {
    Dimensions.set({ window: { width, height: 667, scale: 2, fontScale: 1 } });

    expect(openCalendar({}).display).toBe(expectedDisplay);
  });
} else {
  test("a dialog that fails to open closes the calendar", () => {
    const onClose = jest.fn();

    openCalendar({ onClose }).onError(new Error("No activity"));

    expect(onClose).toHaveBeenCalled();
  });

  test("the dialog's buttons are in the app's language", async () => {
    await i18n.changeLanguage("tr");

    expect(openCalendar({}).negativeButton.label).toBe("Vazgeç");
  });
}
