import { buildDirectory } from "@/dev/api/map";

import { getLocalTime, getOpeningStatus } from "./openingHours";

function getStatusAt(hours, time) {
  return getOpeningStatus(hours, getLocalTime(Date.parse(time), buildDirectory().calendar));
}

test.each([
  ["before opening", "2027-02-01T05:59:59Z", { isOpen: false, opensAt: "09:00" }],
  ["at opening", "2027-02-01T06:00:00Z", { isOpen: true, closesAt: "17:00" }],
  ["at closing", "2027-02-01T14:00:00Z", { isOpen: false }],
  ["on a Saturday", "2027-02-06T09:00:00Z", { isOpen: false }],
  ["on Monday in Istanbul only", "2027-01-31T21:30:00Z", { isOpen: false, opensAt: "09:00" }],
  ["on a holiday", "2027-03-09T09:00:00Z", { isOpen: false }],
  ["on the morning of a half day", "2027-03-08T09:00:00Z", { isOpen: true, closesAt: "12:30" }],
  ["on the afternoon of a half day", "2027-03-08T09:30:00Z", { isOpen: false }],
])("a branch's status %s", (_, time, expected) => {
  expect(getStatusAt("09:00-17:00", time)).toEqual(expected);
});

test("a 24/7 location is open on a holiday", () => {
  expect(getStatusAt("24/7", "2027-03-09T09:00:00Z")).toEqual({ isOpen: true });
});

test("an afternoon-only location does not open on a half day", () => {
  expect(getStatusAt("13:00-17:00", "2027-03-08T06:00:00Z")).toEqual({ isOpen: false });
});
