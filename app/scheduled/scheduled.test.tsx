import { fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildSchedule } from "@/dev/api/scheduled";
import { renderApp } from "@/dev/testing/renderApp";
import { navigationRef } from "@/lib/navigation";

async function renderDetail(overrides) {
  const api = createInMemoryApi();
  api.setResponse("GET /scheduled-transfers/schedule", buildSchedule(overrides));
  const params = { scheduledTransferId: "schedule" };
  await renderApp({ api, screen: { name: "ScheduledTransferDetail", params } });
  await screen.findByText("Sıklık");
  return api;
}

test("skipping sends the dueDate of the displayed run", async () => {
  const api = await renderDetail();
  api.setResponse("POST /scheduled-transfers/schedule/skip", buildSchedule());
  fireEvent.press(screen.getByRole("button", { name: "Sıradakini atla" }));

  fireEvent.press(await screen.findByRole("button", { name: "Evet, atla" }));

  await screen.findByText("Sıradaki gönderim atlandı.");
  const [request] = api.listRequests("POST /scheduled-transfers/schedule/skip");
  expect(request.body).toEqual({ dueDate: "2027-02-28" });
});

test("a failed run shows its cause", async () => {
  const run = { dueDate: "2027-01-31", status: "failed", errorCode: "insufficient_funds" };

  await renderDetail({ runs: [run] });

  expect(screen.getByText("Gönderilemedi: bakiye yetersiz")).toBeOnTheScreen();
});

test("a user who cannot manage the schedule has no actions", async () => {
  await renderDetail({ canManage: false, canChange: false });

  expect(screen.queryByRole("button", { name: /atla|iptal|değiştir/ })).not.toBeOnTheScreen();
});

test("an expired draft is created again and reviewed", async () => {
  const api = createInMemoryApi();
  const fault = { status: 409, problem: { errorCode: "draft_expired" } };
  api.injectFault("POST /scheduled-transfers/drafts/schedule/challenge", fault);
  api.setResponse("POST /scheduled-transfers/drafts", buildSchedule({ id: "new-draft" }));
  await renderApp({ api, screen: { name: "ScheduleReview", params: { draftId: "schedule" } } });
  fireEvent.press(await screen.findByRole("button", { name: "Onayla ve kod gönder" }));

  fireEvent.press(await screen.findByRole("button", { name: "Yeniden gözden geçir" }));

  await screen.findByRole("button", { name: "Onayla ve kod gönder" });
  expect(navigationRef.getCurrentRoute().params).toEqual({ draftId: "new-draft" });
});

test("cancelling warns that a queued EFT will still be sent", async () => {
  await renderDetail({
    runs: [{ dueDate: "2027-01-31", transferId: "1", transferStatus: "queued" }],
  });

  fireEvent.press(screen.getByRole("button", { name: "Talimatı iptal et" }));

  expect(await screen.findByText(/EFT sırada bekliyor/)).toBeOnTheScreen();
});

test("an amount above the FAST limit warns of business days", async () => {
  await renderDetail({ waitsForBusinessDay: true });

  expect(screen.getByText(/sonraki iş gününü bekler/)).toBeOnTheScreen();
});
