import { fireEvent, screen } from "@testing-library/react-native";

import { OTP_CODE } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";

const CODE_SCREEN = { name: "TransferCode", params: { draftId: "transfer" } };

async function fillForm(amount) {
  fireEvent.changeText(
    await screen.findByLabelText("Alıcı IBAN"),
    "iban: tr06 0006 2000 0047 1006 2988 14",
  );
  fireEvent.changeText(screen.getByLabelText("Alıcı adı"), "Mehmet Işık");
  fireEvent.changeText(screen.getByLabelText("Tutar"), amount);
  fireEvent.press(screen.getByRole("button", { name: "Devam" }));
}

async function enterCode(code = OTP_CODE) {
  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), code);
}

test("an amount typed with a comma is sent as a decimal string", async () => {
  const { api } = await renderApp({ screen: { name: "TransferForm" } });

  await fillForm("12,5");

  await screen.findByRole("button", { name: "Onayla ve kod gönder" });
  expect(api.listRequests("POST /transfers/drafts")[0].body.amount).toBe("12.50");
});

test("an ambiguous amount is a field error", async () => {
  await renderApp({ screen: { name: "TransferForm" } });

  await fillForm("990,098");

  expect(await screen.findByText("Tutarı 1.250,75 biçiminde yazın.")).toBeOnTheScreen();
});

test("the form cannot be submitted offline", async () => {
  await renderApp({ screen: { name: "TransferForm" } });
  const button = await screen.findByRole("button", { name: "Devam" });

  await setConnection(false);

  expect(button).toBeDisabled();
});

test("a code delivered twice is submitted once", async () => {
  const { api } = await renderApp({ screen: CODE_SCREEN });
  const input = await screen.findByLabelText("Onay kodu");

  fireEvent.changeText(input, OTP_CODE);
  fireEvent.changeText(input, OTP_CODE);

  await screen.findByText("Transfer gönderildi");
  expect(api.listRequests("POST /transfers")).toHaveLength(1);
});

test("a wrong code shows the attempts left", async () => {
  await renderApp({ screen: CODE_SCREEN });

  await enterCode("999999");

  expect(await screen.findByText("Kod hatalı. 2 deneme hakkınız kaldı.")).toBeOnTheScreen();
});
