import { formatPhone, validatePhone } from "./phone";

test.each(["5321234567", "0532 123 45 67", "+90 (532) 123-45-67", "0090 532 123 45 67"])(
  "%s is a phone",
  (text) => {
    expect(validatePhone(text)).toBe(true);
    expect(formatPhone(text)).toBe("0532 123 45 67");
  },
);

test.each(["0212 123 45 67", "0532 123 45 6", "0532 123 45 678"])("%s is not a phone", (text) => {
  expect(validatePhone(text)).toBe(false);
});

test("a prefix that is still being typed stays as it is", () => {
  expect(["+", "+9", "+90", "0"].map(formatPhone)).toEqual(["+", "+9", "+90", "0"]);
});
