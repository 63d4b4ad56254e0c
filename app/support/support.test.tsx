import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildSupportCase } from "@/dev/api/support";
import { renderApp } from "@/dev/testing/renderApp";

function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText("Mesajınız"), text);
  fireEvent.press(screen.getByRole("button", { name: "Gönder" }));
}

test("Help shows the bank's number before sign-in", async () => {
  await renderApp({ isSignedIn: false, screen: { name: "Help" } });

  expect(await screen.findByText("0850 000 00 00")).toBeOnTheScreen();
  expect(screen.queryByText("Bize yazın")).not.toBeOnTheScreen();
});

test("a blank message is not sent", async () => {
  const { api } = await renderApp({ screen: { name: "SupportCaseForm" } });

  sendMessage("  ");

  expect(await screen.findByText("Mesajınızı yazın.")).toBeOnTheScreen();
  expect(api.listRequests("POST /support-cases")).toEqual([]);
});

test("a lost response still opens the case once", async () => {
  const { api } = await renderApp({ screen: { name: "SupportCaseForm" } });
  api.injectFault("POST /support-cases", { lose: "response" });

  sendMessage("Kartım gelmedi.");

  expect(await screen.findByText(/Mesajınızı aldık/)).toBeOnTheScreen();
  expect(api.listRequests("POST /support-cases")).toHaveLength(1);
});

test("a rejected message stays in the form", async () => {
  const { api } = await renderApp({ screen: { name: "SupportCaseForm" } });
  api.injectFault("POST /support-cases", { status: 429, problem: { errorCode: "rate_limited" } });

  sendMessage("Kartım gelmedi.");

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Kartım gelmedi.")).toBeOnTheScreen();
});

test("a case past its deadline shows the overdue banner", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /support-cases/case", buildSupportCase({ dueAt: "2020-01-01T00:00:00Z" }));

  await renderApp({ api, screen: { name: "SupportCase", params: { caseId: "case" } } });

  expect(await screen.findByText(/Yanıtımız gecikti/)).toBeOnTheScreen();
});
