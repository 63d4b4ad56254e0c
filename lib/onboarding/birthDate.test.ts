import { formatBirthDateInput, isAdult, parseBirthDate } from "./birthDate";

test.each(["03041990", "3.4.1990", "03/04/1990", " 3-4-1990 "])(
  "%s is the third of April",
  (text) => {
    expect(parseBirthDate(formatBirthDateInput(text))).toBe("1990-04-03");
  },
);

test.each(["29.02.2001", "31.04.1990", "01.13.1990", "01.01.90", "01.01.1899"])(
  "%s is not a birth date",
  (text) => {
    expect(parseBirthDate(text)).toBeNull();
  },
);

test("deleting a dot does not insert it again", () => {
  expect(["23.0", "23.", "23"].map(formatBirthDateInput)).toEqual(["23.0", "23.", "23"]);
});

test("a person is an adult from their eighteenth birthday", () => {
  expect(isAdult("2009-02-01", "2027-02-01")).toBe(true);
  expect(isAdult("2009-02-02", "2027-02-01")).toBe(false);
});
