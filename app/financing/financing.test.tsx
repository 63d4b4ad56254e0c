import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildEstimate } from "@/dev/api/calculators";
import { buildApplication } from "@/dev/api/financing";
import { buildLoan } from "@/dev/api/loans";
import { buildUser, OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { tr } from "@/lib/i18n/tr";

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

test("a seller field error returns to the form with its values", async () => {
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
  fireEvent.press(screen.getByRole("button", { name: "Sözleşmeyi oku" }));
  await screen.findByText("Murabaha satış sözleşmesi");
  expect(screen.queryByRole("button", { name: "Teklifi kabul et" })).toBeNull();
});

test("an acceptance whose response is lost shows its result", async () => {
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

async function renderFormWithShare() {
  const api = createInMemoryApi();
  const limits = { maxAmount: "8750.00", maxShare: "0.7" };
  api.setResponse("GET /calculators/financing", buildEstimate(limits));
  await renderApp({ api, screen: { name: "FinancingForm", params: { product: "vehicle" } } });
}

test("a price without an amount shows the maximum financing amount", async () => {
  await renderFormWithShare();

  fireEvent.changeText(await screen.findByLabelText("Satış fiyatı"), "12.500");

  expect(await screen.findByText(/En fazla ₺8.750,00 finanse edilebilir/)).toBeOnTheScreen();
});

test("an amount above the financed share is a field error", async () => {
  await renderFormWithShare();

  await fillForm();

  expect(await screen.findByText(/Bu fiyat için en fazla ₺8.750,00/)).toBeOnTheScreen();
});

test("the down payment follows the typed amounts", async () => {
  await renderApp({ screen: FORM_SCREEN });

  await fillForm();

  expect(await screen.findByText("₺2.499,50")).toBeOnTheScreen();
});

test("a home needs its energy class and the family's ownership", async () => {
  await renderApp({ screen: { name: "FinancingForm", params: { product: "housing" } } });
  await fillForm();

  fireEvent.press(screen.getByRole("button", { name: "Devam" }));

  expect(await screen.findAllByText(tr.common.validation.required)).toHaveLength(2);
});

test("the form warns of arrears before it is filled", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /loans", { items: [buildLoan({ isOverdue: true })], nextCursor: null });

  await renderApp({ api, screen: FORM_SCREEN });

  expect(await screen.findByText(/Gecikmiş taksitlerinizi ödedikten/)).toBeOnTheScreen();
});

test("an offer can be accepted without automatic payment", async () => {
  const { api } = await renderApp({ screen: { name: "FinancingContract", params: OFFER_PARAMS } });
  fireEvent(await screen.findByLabelText("Taksitleri otomatik öde"), "valueChange", false);
  fireEvent.press(screen.getByRole("button", { name: "Teklifi kabul et" }));

  fireEvent.changeText(await screen.findByLabelText("Onay kodu"), OTP_CODE);

  await screen.findByText("Finansmanınız başladı");
  const [request] = api.listRequests("POST /financing/application/accept");
  expect(request.body).toMatchObject({ collectAutomatically: false });
});

test("an offer with other terms shows the requested terms", async () => {
  const api = createInMemoryApi();
  const terms = { status: "approved", requestedAmount: "12000.00", requestedTermMonths: 6 };
  api.setResponse("GET /financing/application", buildApplication(terms));

  await renderApp({ api, screen: { name: "FinancingDetail", params: OFFER_PARAMS } });

  expect(await screen.findByText(/₺12.000,00 tutarlı ve 6 ay vadeli/)).toBeOnTheScreen();
});
