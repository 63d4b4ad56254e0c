import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildAccount } from "@/dev/api/state";
import { buildPreview, RECIPIENT } from "@/dev/api/transfers";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

const FILLED = { toIban: RECIPIENT.iban, toName: RECIPIENT.name, amount: "200.00" };

function renderForm(params, api = createInMemoryApi(), language = "tr") {
  return renderApp({ api, language, screen: { name: "TransferForm", params } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function submitForm(api) {
  await screen.findByText(/^(İşlem ücreti|Fee) ₺/);
  await pressButton(/^(Devam|Continue)$/);
  await screen.findByRole("button", { name: /kod gönder|send code/ });
  return api.listRequests("POST /transfers/drafts")[0].body;
}

test.each([
  ["12,5", "en", "12.50"],
  ["1.250,75 TL", "tr", "1250.75"],
  ["1.000", "tr", "1000.00"],
])("amount %s in %s is sent as %s", async (text, language, expected) => {
  const { api } = await renderForm({ ...FILLED, amount: undefined }, undefined, language);

  fireEvent.changeText(await screen.findByLabelText(/^(Tutar|Amount)$/), text);

  expect((await submitForm(api)).amount).toBe(expected);
});

test("a pasted IBAN is accepted whole and shows its bank", async () => {
  await renderForm();
  const input = await screen.findByLabelText("Alıcı IBAN");

  fireEvent.changeText(input, "IBAN: 06\u00a00006\u00a02000\u00a00047\u00a01006\u00a02988\u00a014");

  expect(await screen.findByText("Türkiye Garanti Bankası")).toBeOnTheScreen();
  expect(input).toHaveDisplayValue("TR06 0006 2000 0047 1006 2988 14");
});

test("a rate-limited lookup does not block the transfer", async () => {
  const api = createInMemoryApi();
  const problem = { errorCode: "rate_limited" };
  api.injectFault("POST /recipients/iban-lookup", { status: 429, problem });
  await renderForm(FILLED, api);
  await screen.findByText(/hesap sahibi şu an gösterilemiyor/);

  expect((await submitForm(api)).toName).toBe("Mehmet Işık");
});

test("a shortfall is shown beside the amount", async () => {
  const api = createInMemoryApi();
  api.setResponse("POST /transfers/preview", buildPreview({ shortfall: "3948.56" }));

  await renderForm(FILLED, api);

  expect(await screen.findByText(/Ücret dahil ₺3.948,56 eksik/)).toBeOnTheScreen();
});

test("the type that the user picks is sent", async () => {
  const { api } = await renderForm(FILLED);
  await pressButton("Değiştir");

  fireEvent.press(await screen.findByRole("radio", { name: /EFT/ }));

  expect((await submitForm(api)).type).toBe("eft");
});

test("a picked type is dropped when the recipient no longer allows it", async () => {
  const api = createInMemoryApi();
  const preview = buildPreview({ type: "havale", availableTypes: ["havale"] });
  api.setResponse("POST /transfers/preview", preview);
  await renderForm({ ...FILLED, type: "eft" }, api);
  await screen.findByText("Havale");

  expect((await submitForm(api)).type).toBeNull();
});

test("an own account is picked without typing its IBAN", async () => {
  const api = createInMemoryApi();
  const iban = "TR250999000000104827300004";
  api.state.accounts.push(buildAccount({ id: "savings", iban, name: "Birikim" }));
  await renderForm({ recipientMode: "saved", amount: "200.00" }, api);
  await pressButton("Alıcı seçin");

  fireEvent.press(await screen.findByRole("radio", { name: /Birikim/ }));

  expect(await submitForm(api)).toMatchObject({ toIban: iban, toName: "Elif Yıldız" });
});

test("editing a Kolay Adres discards the recipient that was found", async () => {
  await renderForm({ recipientMode: "easyAddress" });
  const input = await screen.findByLabelText("Alıcının cep telefonu");
  fireEvent.changeText(input, "0532 123 45 67");
  await pressButton("Alıcıyı bul");
  await screen.findByText("ME**** IŞ****");

  fireEvent.changeText(input, "0532 123 45 68");

  expect(screen.queryByText("ME**** IŞ****")).not.toBeOnTheScreen();
});

test("submitting without a recipient shows a field error", async () => {
  await renderForm({ recipientMode: "saved", amount: "200.00" });

  await pressButton("Devam");

  expect(await screen.findByText("Bir alıcı seçin.")).toBeOnTheScreen();
});

test("going back with a typed Kolay Adres asks for confirmation", async () => {
  await renderForm({ recipientMode: "easyAddress" });
  fireEvent.changeText(await screen.findByLabelText("Alıcının cep telefonu"), "0532");

  await act(async () => navigationRef.goBack());

  expect(screen.getByText("Girdiğiniz bilgiler silinsin mi?")).toBeOnTheScreen();
});

test("editing the amount clears the server's error for it", async () => {
  const { api } = await renderForm(FILLED);
  const problem = { errorCode: "insufficient_funds", fieldErrors: [{ field: "amount" }] };
  api.injectFault("POST /transfers/drafts", { status: 422, problem });
  await pressButton("Devam");
  await screen.findByText(/Bakiye yetersiz/);

  await act(async () => fireEvent.changeText(screen.getByLabelText("Tutar"), "20"));

  expect(screen.queryByText(/Bakiye yetersiz/)).not.toBeOnTheScreen();
});

test("the FAST hint shows the server's limit", async () => {
  const api = createInMemoryApi();
  const configuration = { fastLimit: "250000.00", atmNoteSize: 10, sessionIdleSeconds: 300 };
  api.setResponse("GET /configuration", configuration);

  await renderForm(FILLED, api);

  expect(await screen.findByText(/en fazla ₺250.000,00/)).toBeOnTheScreen();
});

test.each(["limit_exceeded", "no_eligible_approver"])(
  "%s says who can raise the limit",
  async (errorCode) => {
    const { api } = await renderForm(FILLED);
    api.injectFault("POST /transfers/drafts", { status: 403, problem: { errorCode } });

    await pressButton("Devam");

    expect(await screen.findByText(/şirket yöneticisi veya şubeniz/)).toBeOnTheScreen();
  },
);
