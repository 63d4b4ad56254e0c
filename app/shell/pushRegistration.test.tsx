import { act } from "@testing-library/react-native";

import { notifications } from "@/dev/device/notifications";
import { renderApp } from "@/dev/testing/renderApp";
import { NetworkError } from "@/lib/api/errors";

beforeEach(() => jest.useFakeTimers());

test("a push token that could not be fetched is fetched again", async () => {
  jest
    .spyOn(notifications, "requestPushDevice")
    .mockRejectedValueOnce(new NetworkError("No push token was received"))
    .mockResolvedValue({ platform: "android", deviceToken: "device-token" });
  const { api } = await renderApp();

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(api.listRequests("PUT /notifications/device")).toHaveLength(1);
});
