import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTIFICATION = { request: { content: { data: { notificationId: "n1" } } } };

test.each([
  [true, { platform: Platform.OS, deviceToken: "device-token" }],
  [false, null],
])("permission granted=%s gives %j", async (granted, expectedDevice) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await notifications.requestPushDevice()).toEqual(expectedDevice);
});

test("the tap that launched the app is reported", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  const onTap = jest.fn();

  notifications.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledWith("n1");
});

test("an item that arrives twice gets one banner", async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  const behaviors = [
    await handleNotification(NOTIFICATION),
    await handleNotification(NOTIFICATION),
  ];

  expect(behaviors.map((behavior) => behavior.shouldShowBanner)).toEqual([true, false]);
});
