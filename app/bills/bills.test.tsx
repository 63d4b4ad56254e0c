import { screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildBill, buildBillPayment, buildBillSubscription } from "@/dev/api/bills";
import { OTP_CODE } from "@/dev/api/state";
import { pressButton, typeText } from "@/dev/testing/input";
import { renderApp } from "@/dev/testing/renderApp";

const LOOKUP = { name: "BillLookup", params: { billerId: "lodos-elektrik" } };

function renderWithResponse(route, body, destination) {
  const api = createInMemoryApi();
  api.setResponse(route, body);
  return renderApp({ api, screen: destination });
}

test("search ignores case and Turkish letters", async () => {
  await renderApp({ screen: { name: "Billers" } });
  await screen.findByText("Lodos Elektrik");

  await typeText("Kurum veya fatura türü ara", "ASEVI");

  expect(screen.getByText("Bir Lokma Aşevi Vakfı")).toBeOnTheScreen();
  expect(screen.queryByText("Lodos Elektrik")).toBeNull();
});

test("a number of the wrong length is not sent", async () => {
  const { api } = await renderApp({ screen: LOOKUP });
  await typeText("Sözleşme numarası", "40021");

  await pressButton("Sorgula");

  expect(api.listRequests("POST /bills/lookup")).toEqual([]);
});

test("looking up a pasted number shows the masked holder", async () => {
  await renderApp({ screen: LOOKUP });
  await typeText("Sözleşme numarası", "4002 183-765");

  await pressButton("Sorgula");

  expect(await screen.findByText("EL**** YI**** · 4002183765")).toBeOnTheScreen();
});

test("the zakat estimate is drafted as zakat", async () => {
  const params = { billerId: "bir-lokma", zakatAmount: "1250.50" };
  const { api } = await renderApp({ screen: { name: "DonationForm", params } });

  await pressButton("Devam");

  await waitFor(() =>
    expect(api.listRequests("POST /bill-payments/drafts")[0].body).toMatchObject({
      amount: "1250.50",
      isZakat: true,
    }),
  );
});

test("the receipt opens after a lost response", async () => {
  const params = { draftId: "bill-payment" };
  const { api } = await renderApp({ screen: { name: "BillCode", params } });
  api.injectFault("POST /bill-payments", { lose: "response" });

  await typeText("Onay kodu", OTP_CODE);

  expect(await screen.findByText("Ödeme tamamlandı")).toBeOnTheScreen();
});

test("a refund's receipt shows the biller's reason", async () => {
  const payment = buildBillPayment({ status: "refunded", rejectReason: "already_paid" });
  const destination = { name: "BillReceipt", params: { paymentId: payment.id } };

  await renderWithResponse("GET /bill-payments/bill-payment", payment, destination);

  expect(await screen.findByText(/daha önce ödenmiş/)).toBeOnTheScreen();
});

test.each([
  ["100.00", {}, /üst limitinizi aşıyor/],
  ["900.00", { willBePaidAutomatically: true, errorCode: "insufficient_funds" }, /para geldiğinde/],
  ["900.00", { errorCode: "forbidden" }, /Lütfen kendiniz ödeyin/],
])("with a cap of %s, a bill with %j says why it is unpaid", async (cap, fields, expected) => {
  const subscription = buildBillSubscription({
    automaticPayment: { accountId: "try-account", cap },
    bills: [buildBill(fields)],
  });
  const destination = { name: "BillSubscription", params: { subscriptionId: subscription.id } };

  await renderWithResponse("GET /bill-subscriptions/subscription", subscription, destination);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
