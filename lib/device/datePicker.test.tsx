import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the options that reached the platform's picker. */
function openCalendar(props) {
  render(<datePicker.Calendar label="Bitiş" value="2027-01-31" onClose={jest.fn()} {...props} />);
  return (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test("the day opens as that day on the phone's calendar", () => {
  expect(openCalendar({}).value).toEqual(new Date(2027, 0, 31));
});

test.each([0, 23])("a pick at %d o'clock on the phone is that calendar day", (hour) => {
  const onChange = jest.fn();

  openCalendar({ onChange }).onValueChange({}, new Date(2027, 0, 15, hour));

  expect(onChange).toHaveBeenCalledWith("2027-01-15");
});

test("the whole of the last allowed day can be picked", () => {
  const { maximumDate } = openCalendar({ maximumDate: "2027-01-31" });

  expect(maximumDate).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
});
