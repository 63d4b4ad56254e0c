import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";

test("the result is labelled as an estimate", async () => {
  await renderApp({ screen: { name: "Zakat" } });

  expect(await screen.findByText(/bir tahmindir/)).toBeOnTheScreen();
});

test("an invalid amount disables the send button", async () => {
  await renderApp({ screen: { name: "Zakat" } });

  fireEvent.changeText(await screen.findByLabelText("Diğer borçlar"), "990,098");

  expect(screen.getByRole("button", { name: "Zekâtımı gönder" })).toBeDisabled();
});

test("the previous estimate is marked while the next one loads", async () => {
  const { api } = await renderApp({ screen: { name: "Zakat" } });
  const field = await screen.findByLabelText("Diğer borçlar");
  api.injectFault("GET /zakat", { delay: new Promise(() => undefined) });

  fireEvent.changeText(field, "500");

  expect(await screen.findByLabelText("Yeniden hesaplanıyor")).toBeOnTheScreen();
});
