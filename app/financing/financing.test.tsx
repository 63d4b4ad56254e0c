import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildApplication } from "@/dev/api/financing";
import { buildUser, OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";

const FORM_SCREEN = { name: "FinancingForm" };
const OFFER_PARAMS = { financingId: "application" };

async function fillForm(overrides = {}) {
  const values = {
    "Satış fiyatı": "12.500",
    "Finansman tutarı": "10.000,5 TL",
    "Vade (ay)": "2",
    "Satıcı IBAN": "tr06 0006 2000 0047 1006 2988 14",
    "Satıcı adı": "Ege Makine A.Ş.",
    "Aylık net gelir": "60000",
    ...overrides,
  };
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

async function submitForm() {
  await fillForm();
  fireEvent.press(screen.getByRole("button", { name: "Devam" }));
  fireEvent.press(await screen.findByRole("button", { name: "Başvuruyu gönder" }));
}

test("typed amounts are sent as decimal strings", async () => {
  const { api } = await renderApp({ screen: FORM_SCREEN });

  await submitForm();

  await screen.findByText("Başvurunuz alındı");
  expect(api.listRequests("POST /financing")[0].body).toMatchObject({
    price: "12500.00",
    amount: "10000.50",
    termMonths: 2,
    income: "60000.00",
  });
});

test.each([
  [{ "Vade (ay)": "37" }, "Bu tutar için vade en fazla 36 ay olabilir."],
  [{ "Finansman tutarı": "13.000" }, "Finansman tutarı satış fiyatını aşamaz."],
  [{ "Finansman tutarı": "999" }, "En az ₺1.000,00 için başvurabilirsiniz."],
])("%j is a field error", async (overrides, expectedMessage) => {
  await renderApp({ screen: FORM_SCREEN });

  await fillForm(overrides);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a refused seller returns to the form with its values", async () => {
  const { api } = await renderApp({ screen: FORM_SCREEN });
  const fieldErrors = [{ field: "sellerIban", detail: "" }];
  const problem = { errorCode: "seller_is_applicant", fieldErrors };
  api.injectFault("POST /financing", { status: 422, problem });

  await submitForm();

  expect(await screen.findByText(/Bu IBAN size ait/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Satıcı adı")).toHaveDisplayValue("Ege Makine A.Ş.");
});

test("a maker sees an offer but cannot accept it", async () => {
  const api = createInMemoryApi();
  const capabilities = ["manage_session", "view", "pay", "apply_for_financing"];
  api.state.user = buildUser({ kind: "corporate", role: "maker", capabilities });

  await renderApp({ api, screen: { name: "FinancingDetail", params: OFFER_PARAMS } });

  await screen.findByText("Teklifi yalnızca şirket yöneticisi kabul edebilir.");
  expect(screen.queryByRole("button", { name: "Teklifi kabul et" })).toBeNull();
});

test("an acceptance whose response is lost still ends in its result", async () => {
  const { api } = await renderApp({ screen: { name: "FinancingCode", params: OFFER_PARAMS } });
  api.injectFault("POST /financing/application/accept", { lose: "response" });

  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  expect(await screen.findByText("Finansmanınız başladı")).toBeOnTheScreen();
});

test("applying again starts from the earlier application", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /financing/application", buildApplication({ status: "expired" }));
  await renderApp({ api, screen: { name: "FinancingDetail", params: OFFER_PARAMS } });

  fireEvent.press(await screen.findByRole("button", { name: "Yeniden başvur" }));

  expect(await screen.findByLabelText("Satış fiyatı")).toHaveDisplayValue("12.500,00");
  expect(screen.getByLabelText("Satıcı adı")).toHaveDisplayValue("Ege Makine A.Ş.");
});
