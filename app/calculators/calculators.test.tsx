import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { useCalculatorStore } from "@/lib/calculators/store";
import { navigationRef } from "@/lib/navigation";
import { useSessionStore } from "@/lib/session/store";

const FINANCING_ROUTE = "GET /calculators/financing";
const TOTAL = "₺10.786,59";

beforeEach(() => useCalculatorStore.setState(useCalculatorStore.getInitialState()));

async function renderFinancingCalculator() {
  const { api } = await renderApp({
    isSignedIn: false,
    screen: { name: "Calculators", params: { tab: "financing" } },
  });
  await screen.findByText(TOTAL);
  return api;
}

test("a typed percentage is sent as a ratio", async () => {
  const api = await renderFinancingCalculator();

  fireEvent.changeText(screen.getByLabelText("Aylık kâr oranı"), "2,5");

  await waitFor(() =>
    expect(api.listRequests(FINANCING_ROUTE).at(-1).url).toContain("monthlyProfitRate=0.025"),
  );
});

test("the result stays on screen while the next one loads", async () => {
  const api = await renderFinancingCalculator();
  let releaseResponse;
  const delay = new Promise((resolve) => (releaseResponse = resolve));
  api.injectFault(FINANCING_ROUTE, { delay });

  fireEvent.changeText(screen.getByLabelText("Vade (ay)"), "24");

  await waitFor(() => expect(api.listRequests(FINANCING_ROUTE)).toHaveLength(2));
  expect(screen.getByText(TOTAL)).toBeOnTheScreen();
  await act(async () => releaseResponse());
});

test("a failed estimate replaces the result of earlier input", async () => {
  const api = await renderFinancingCalculator();
  api.injectFault(FINANCING_ROUTE, { status: 503 });

  fireEvent.changeText(screen.getByLabelText("Vade (ay)"), "24");

  await screen.findByText(/Şu anda hizmet veremiyoruz/);
  expect(screen.queryByText(TOTAL)).toBeNull();
});

test("the profit share is never presented as guaranteed", async () => {
  await renderApp({
    isSignedIn: false,
    screen: { name: "Calculators", params: { tab: "profitShare" } },
  });

  expect(await screen.findByText(/garanti edilmez/)).toBeOnTheScreen();
});

test("an amount is kept across a change of tab", async () => {
  await renderFinancingCalculator();
  fireEvent.changeText(screen.getByLabelText("Finansman tutarı"), "750");
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Döviz" })));

  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Finansman" })));

  expect(screen.getByLabelText("Finansman tutarı")).toHaveDisplayValue("750");
});

test("an amount is kept after going back", async () => {
  await renderApp({ screen: { name: "Calculators" } });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "750");
  await act(async () => navigationRef.goBack());

  await act(async () => navigationRef.navigate("Calculators"));

  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("750");
});

test("signing out resets the amounts", async () => {
  await renderApp({ screen: { name: "Calculators" } });
  fireEvent.changeText(await screen.findByLabelText("Tutar"), "750");

  await act(async () => useSessionStore.getState().endSession("user"));
  await act(async () => navigationRef.navigate("Calculators"));

  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("100");
});

test("a result is marked until the one for the new input arrives", async () => {
  await renderApp({ screen: { name: "Calculators", params: { tab: "financing" } } });
  await screen.findByText("Vergiler dahil taksit");

  fireEvent.changeText(screen.getByLabelText("Tahsis ücreti"), "0,5");

  expect(screen.getByLabelText("Yeniden hesaplanıyor")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText("Yeniden hesaplanıyor")).toBeNull());
});
