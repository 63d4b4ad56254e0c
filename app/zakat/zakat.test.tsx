import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";

test("the result is called an estimate", async () => {
  await renderApp({ screen: { name: "Zakat" } });

  expect(await screen.findByText(/bir tahmindir/)).toBeOnTheScreen();
});

test("an unreadable amount keeps the stale estimate from being sent", async () => {
  await renderApp({ screen: { name: "Zakat" } });

  fireEvent.changeText(await screen.findByLabelText("Diğer borçlar"), "990,098");

  expect(screen.getByRole("button", { name: "Zekâtımı gönder" })).toBeDisabled();
});
