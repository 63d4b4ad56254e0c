import { act, fireEvent, screen } from "@testing-library/react-native";
import { Button } from "react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildQrSession } from "@/dev/api/qr";
import { buildAccount } from "@/dev/api/state";
import { RECIPIENT } from "@/dev/api/transfers";
import { standInDevice } from "@/dev/device";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const qrScanner = {
  ...standInDevice.qrScanner,
  ScannerView: ({ onScan }) => <Button title="SCAN" onPress={() => onScan("750210")} />,
};

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function openForm(params) {
  const api = createInMemoryApi();
  api.state.accounts.push(buildAccount({ id: "second-account" }));
  await renderApp({ api, device: { qrScanner }, screen: { name: "TransferForm", params } });
  return api;
}

async function scanCode(api, amount) {
  const recipient = { toIban: RECIPIENT.iban, name: RECIPIENT.name };
  api.setResponse("POST /qr/sessions", buildQrSession({ kind: "transfer", ...recipient, amount }));
  await pressButton(/karekod/i);
  await pressButton("SCAN");
  await screen.findByDisplayValue(RECIPIENT.name);
}

async function submitForm(api) {
  await pressButton("Devam");
  await screen.findByRole("button", { name: "Onayla ve kod gönder" });
  return api.listRequests("POST /transfers/drafts")[0].body;
}

test("a code without an amount changes only the recipient", async () => {
  const inputs = { fromAccountId: "second-account", purpose: "home_rent", description: "Ocak" };
  const api = await openForm({ ...inputs, recipientMode: "saved" });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "75");

  await scanCode(api, null);

  expect(await submitForm(api)).toMatchObject({
    ...inputs,
    amount: "75.00",
    toName: RECIPIENT.name,
  });
});

test("a code's amount replaces the typed one", async () => {
  const api = await openForm();
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "75");

  await scanCode(api, "120.50");

  expect((await submitForm(api)).amount).toBe("120.50");
});

test("a code's amount is paid from a lira account", async () => {
  const api = await openForm({ fromAccountId: "usd-account" });

  await scanCode(api, "120.50");

  expect((await submitForm(api)).fromAccountId).toBe("try-account");
});

test("scanning leaves one form on the stack", async () => {
  const api = await openForm();

  await scanCode(api, null);

  const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(["Tabs", "TransferForm"]);
});
