import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { confirmDiscard } from "@/dev/testing/sheets";
import { navigationRef } from "@/lib/navigation";

async function openDiscardConfirmation() {
  await renderApp({ screen: { name: "TransferForm" } });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "200");
  await act(async () => navigationRef.goBack());
}

test("the screen stays until its sheet is dismissed, which Android does at once", async () => {
  await openDiscardConfirmation();

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Sil ve çık" })));

  const expectedRoute = Platform.select({ ios: "TransferForm", android: "HomeTab" });
  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test("discarding leaves the screen", async () => {
  await openDiscardConfirmation();

  await confirmDiscard();

  expect(navigationRef.getCurrentRoute().name).toBe("HomeTab");
});
