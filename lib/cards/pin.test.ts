import { isWeakPin } from "./pin";

test.each(["0000", "7777", "0123", "1234", "7890", "4321", "9876", "3210"])(
  "%s is a weak PIN",
  (pin) => expect(isWeakPin(pin)).toBe(true),
);

test.each(["7395", "1235", "1112", "0248"])("%s is an acceptable PIN", (pin) =>
  expect(isWeakPin(pin)).toBe(false),
);
