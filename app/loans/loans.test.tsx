import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildLoan, buildRepayment } from "@/dev/api/loans";
import { buildAccount } from "@/dev/api/state";
import { renderApp, setConnection } from "@/dev/testing/renderApp";

const REVIEW_SCREEN = {
  name: "RepaymentReview",
  params: { loanId: "loan", accountId: "try-account", installmentCount: 1 },
};

function findConfirmButton() {
  return screen.findByRole("button", { name: "Ödemeyi onayla" });
}

test("a user who cannot initiate sees no repay button", async () => {
  const api = createInMemoryApi();
  api.state.accounts = [buildAccount({ canInitiate: false })];

  await renderApp({ api, screen: { name: "Loans" } });

  await screen.findByText("0/2 taksit ödendi");
  expect(screen.queryByRole("button", { name: "Taksit öde" })).toBeNull();
});

test("a pending repayment disables another", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /loans/loan", buildLoan({ hasPendingRepayment: true }));

  await renderApp({ api, screen: { name: "LoanDetail", params: { loanId: "loan" } } });

  expect(await screen.findByRole("button", { name: "Taksit öde" })).toBeDisabled();
});

test("the list shows a pending repayment instead of the repay button", async () => {
  const api = createInMemoryApi();
  const items = [buildLoan({ hasPendingRepayment: true })];
  api.setResponse("GET /loans", { items, nextCursor: null });

  await renderApp({ api, screen: { name: "Loans" } });

  await screen.findByText("Onay bekliyor");
  expect(screen.queryByRole("button", { name: "Taksit öde" })).toBeNull();
});

test("the form shows the shortfall for the chosen installments", async () => {
  await renderApp({ screen: { name: "LoanRepayment", params: { loanId: "loan" } } });

  fireEvent.press(await screen.findByRole("button", { name: "Bir taksit artır" }));

  expect(screen.getByText("Bakiye yetersiz. ₺9.500,00 eksik.")).toBeOnTheScreen();
});

test("the form cannot continue with a shortfall", async () => {
  await renderApp({ screen: { name: "LoanRepayment", params: { loanId: "loan" } } });

  await screen.findByText(/Bakiye yetersiz/);

  expect(screen.getByRole("button", { name: "Devam" })).toBeDisabled();
});

test("a double tap on confirm submits once", async () => {
  const { api } = await renderApp({ screen: REVIEW_SCREEN });
  const button = await findConfirmButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Taksit ödendi");
  expect(api.listRequests("POST /loan-repayments")).toHaveLength(1);
});

test("a response lost after the commit shows the receipt", async () => {
  const { api } = await renderApp({ screen: REVIEW_SCREEN });
  api.injectFault("POST /loan-repayments", { lose: "response" });

  fireEvent.press(await findConfirmButton());

  expect(await screen.findByText("Taksit ödendi")).toBeOnTheScreen();
});

test("a repayment cannot be confirmed offline", async () => {
  await renderApp({ screen: REVIEW_SCREEN });
  const button = await findConfirmButton();

  await setConnection(false);

  expect(button).toBeDisabled();
});

test("a rejected draft offers a return to the form", async () => {
  const api = createInMemoryApi();
  const problem = { errorCode: "installment_count_too_high", values: { unpaidCount: "2" } };
  api.injectFault("POST /loan-repayments/drafts", { status: 422, problem });
  await renderApp({ api, screen: REVIEW_SCREEN });

  fireEvent.press(await screen.findByRole("button", { name: "Değiştir" }));

  expect(await screen.findByText("Taksit sayısı")).toBeOnTheScreen();
});

test("an expired draft is created again", async () => {
  const { api } = await renderApp({ screen: REVIEW_SCREEN });
  const problem = { errorCode: "draft_expired" };
  api.injectFault("POST /loan-repayments", { status: 409, problem });
  fireEvent.press(await findConfirmButton());

  fireEvent.press(await screen.findByRole("button", { name: "Yeniden gözden geçir" }));

  await findConfirmButton();
  expect(api.listRequests("POST /loan-repayments/drafts")).toHaveLength(2);
});

test("Done on the receipt opens the loan", async () => {
  await renderApp({ screen: REVIEW_SCREEN });
  fireEvent.press(await findConfirmButton());

  fireEvent.press(await screen.findByRole("button", { name: "Tamam" }));

  expect(await screen.findByText("0/2 taksit ödendi")).toBeOnTheScreen();
});

test("the review shows the rebate's calculation", async () => {
  const api = createInMemoryApi();
  const rebate = { amount: "5259.99", rebate: "133.30", elapsedDayCount: 15, periodDayCount: 30 };
  api.setResponse("POST /loan-repayments/drafts", buildRepayment({ ...rebate, dueAmount: "0.00" }));

  await renderApp({ api, screen: REVIEW_SCREEN });

  expect(await screen.findByText("15 / 30")).toBeOnTheScreen();
  expect(screen.getByText("₺5.393,29")).toBeOnTheScreen();
});

test("the list shows all arrears", async () => {
  const api = createInMemoryApi();
  const arrears = { isOverdue: true, overdueAmount: "10786.59", overdueInstallmentCount: 2 };
  api.setResponse("GET /loans", { items: [buildLoan(arrears)], nextCursor: null });

  await renderApp({ api, screen: { name: "Loans" } });

  expect(await screen.findByText(/Geciken 2 taksit/)).toBeOnTheScreen();
  expect(screen.getByText("₺10.786,59")).toBeOnTheScreen();
});

test("a financing that predates collection asks for an account", async () => {
  const api = createInMemoryApi();
  const loan = buildLoan({ collectionStatus: "undecided", collectionAccountId: null });
  api.setResponse("GET /loans/loan", loan);
  await renderApp({ api, screen: { name: "LoanDetail", params: { loanId: "loan" } } });

  fireEvent.press(await screen.findByRole("button", { name: "Otomatik ödemeyi ayarla" }));
  fireEvent.press(await screen.findByRole("button", { name: "Kaydet" }));

  await screen.findByText("Otomatik ödeme açık");
  const [request] = api.listRequests("PUT /loans/loan/collection");
  expect(request.body).toEqual({ accountId: "try-account" });
});
