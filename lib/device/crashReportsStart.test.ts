import { crashReports } from "./crashReports";

jest.mock("expo-secure-store", () => ({
  getItem: () => {
    throw new Error("Could not decrypt the value");
  },
}));

test("a Keystore error while reporting starts does not stop the launch", () => {
  expect(() => crashReports.startReporting("0123456789abcdef0123456789abcdef")).not.toThrow();
});
