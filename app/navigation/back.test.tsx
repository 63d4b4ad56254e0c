import { CommonActions, StackActions } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const BACK_ACTIONS = [
  ["Android's back button", CommonActions.goBack()],
  ["iOS's swipe", StackActions.pop()],
];

async function submitTransfer(fault = {}) {
  const { api } = await renderApp({
    screen: { name: "TransferCode", params: { draftId: "transfer" } },
  });
  api.injectFault("POST /transfers", fault);
  const input = await screen.findByLabelText("Onay kodu");
  await act(async () => void fireEvent.changeText(input, OTP_CODE));
}

test.each(BACK_ACTIONS)("%s cannot leave a payment that is in flight", async (_, action) => {
  await submitTransfer({ delay: new Promise(() => {}) });

  await act(async () => navigationRef.dispatch(action));

  expect(navigationRef.getCurrentRoute().name).toBe("TransferCode");
});

test.each(BACK_ACTIONS)("%s navigates from a receipt to the tabs", async (_, action) => {
  await submitTransfer();
  await screen.findByText("Transfer gönderildi");

  await act(async () => navigationRef.dispatch(action));

  expect(navigationRef.getCurrentRoute().name).toBe("HomeTab");
});
