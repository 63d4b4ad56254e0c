import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import {
  buildCompanyChange,
  buildCompanyUser,
  buildSigningRule,
  buildUserPreview,
} from "@/dev/api/company";
import { OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";

const EDIT = { name: "CompanyUserEdit", params: { userId: "maker" } };
const DETAIL = { name: "CompanyUserDetail", params: { userId: "maker" } };
const CHANGE = { name: "CompanyChange", params: { changeId: "change" } };
const RULE = { name: "SigningRuleEdit", params: { accountId: "try-account" } };
const PREVIEW = "POST /company/users/preview";
const SAVE = "PUT /company/users/maker";
const STALE_FAULT = { status: 409, problem: { errorCode: "company_user_changed" } };
const QUEUED_EFT = {
  kind: "queued_transfer",
  subjectId: "eft",
  accountId: "try-account",
  counterparty: "Ege Ambalaj",
  amount: "4000.00",
  currency: "TRY",
  dueDate: "2027-02-02",
  canTakeOver: true,
};

async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function setSwitch(label, isOn) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, "valueChange", isOn));
}

function renderWithResponse(route, body, initialScreen) {
  const api = createInMemoryApi();
  api.setResponse(route, body);
  return renderApp({ api, screen: initialScreen });
}

/** Renames the user while another admin demotes them. */
async function submitStaleRename(faultyRoute) {
  const { api } = await renderApp({ screen: EDIT });
  await fillField("Ad soyad", "Can Yılmaz");
  api.injectFault(faultyRoute, STALE_FAULT);
  api.setResponse("GET /company/users/maker", buildCompanyUser({ version: 2, role: "viewer" }));
  await pressControl("Devam");
  return api;
}

test.each([
  [["Ece Şahin", "Hakan Aksoy"], "Ece Şahin veya Hakan Aksoy onaylayınca geçerli olur."],
  [[], "Kervan Katılım onaylayınca geçerli olur."],
])("with the approvers %j the form shows: %s", async (approverNames, expectedText) => {
  const preview = buildUserPreview({ waitReasons: ["higher_limit"], approverNames });

  await renderWithResponse(PREVIEW, preview, EDIT);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a save that needs approval opens its pending change and shows no success toast", async () => {
  await renderWithResponse(SAVE, buildCompanyUser({ pendingChangeId: "change" }), EDIT);

  await fillField("İşlem limiti", "75.000");
  await pressControl("Devam");
  await fillField("Onay kodu", OTP_CODE);

  expect(await screen.findByText("₺10.000,00 → ₺75.000,00")).toBeOnTheScreen();
  expect(screen.queryByText("Değişiklikler kaydedildi")).toBeNull();
});

test("choosing a role gives its rights on the accounts that the user can see", async () => {
  await renderApp({ screen: EDIT });

  await pressControl("Rol: Hazırlayan");
  await pressControl(/Onaylayan/, "radio");

  expect(screen.getByLabelText("Onay limiti")).toBeOnTheScreen();
});

test("a role without a matching grant on any account shows a hint", async () => {
  await renderApp({ screen: { name: "CompanyUserAdd" } });

  await pressControl("Rol: İzleyici");
  await pressControl(/Hazırlayan/, "radio");

  expect(screen.getByText(/Rol tek başına yetki vermez/)).toBeOnTheScreen();
});

test("a stale save shows who changed what", async () => {
  await submitStaleRename("POST /company/users/maker/challenge");

  expect(await screen.findByText(/Yapan: Ece Şahin/)).toBeOnTheScreen();
  expect(screen.getByText("₺10.000,00 → ₺75.000,00")).toBeOnTheScreen();
});

test("after a stale save the form keeps the typed name and takes the other admin's role", async () => {
  await submitStaleRename(SAVE);
  await fillField("Onay kodu", OTP_CODE);

  await pressControl("Güncel bilgilerle devam et");

  expect(await screen.findByLabelText("Ad soyad")).toHaveDisplayValue("Can Yılmaz");
  expect(screen.getByRole("button", { name: "Rol: İzleyici" })).toBeOnTheScreen();
});

test("a lost response to a deactivation is resolved as a success", async () => {
  const { api } = await renderApp({ screen: DETAIL });
  api.injectFault(SAVE, { lose: "response" });

  await pressControl("Erişimi kapat");
  await fillField("Onay kodu", OTP_CODE);

  expect(await screen.findByText("Erişim kapatıldı")).toBeOnTheScreen();
});

test.each([
  [false, []],
  [true, ["eft"]],
])("a waiting payment with its switch at %s takes over %j", async (isOn, expectedIds) => {
  const preview = buildUserPreview({ waitingPayments: [QUEUED_EFT] });
  const { api } = await renderWithResponse(PREVIEW, preview, DETAIL);

  await pressControl("Erişimi kapat");
  await setSwitch("Devral", isOn);
  await pressControl("Devam");
  await fillField("Onay kodu", OTP_CODE);

  await screen.findByText("Erişim kapatıldı");
  expect(api.listRequests(SAVE)[0].body.takeOverIds).toEqual(expectedIds);
});

test("an unconfirmed user's page sends a confirmation", async () => {
  const user = buildCompanyUser({ isConfirmed: false, sponsorNames: ["Ece Şahin"] });
  const { api } = await renderWithResponse("GET /company/users/maker", user, DETAIL);

  await pressControl("Kimliğini teyit et");
  await fillField("Onay kodu", OTP_CODE);

  await screen.findByText("Kullanıcı teyit edildi");
  expect(api.listRequests(SAVE)[0].body).toMatchObject({ confirmsIdentity: true, version: 1 });
});

test("a rejection of a change carries its reason", async () => {
  const { api } = await renderApp({ screen: CHANGE });

  await pressControl("Reddet");
  await fillField("Gerekçe", "Çok yüksek");
  await pressControl("Devam");
  await fillField("Onay kodu", OTP_CODE);

  await screen.findByText("Değişiklik reddedildi");
  expect(api.listRequests("POST /company/changes/change/decision")[0].body.reason).toBe(
    "Çok yüksek",
  );
});

test("the requester of a change cannot approve it", async () => {
  const change = buildCompanyChange({ canDecide: false, canCancel: true });

  await renderWithResponse("GET /company/changes/change", change, CHANGE);

  await screen.findByRole("button", { name: "Talebi geri çek" });
  expect(screen.queryByRole("button", { name: "Onayla" })).toBeNull();
});

test("turning a signing rule off shows that it needs approval", async () => {
  const rule = buildSigningRule({
    dualApprovalThreshold: "20000.00",
    approverNames: ["Ece Şahin"],
  });
  await renderWithResponse("GET /company/signing-rules", { items: [rule], nextCursor: null }, RULE);

  await setSwitch("İki onay iste", false);

  expect(screen.getByText(/Ece Şahin onaylayınca geçerli olur/)).toBeOnTheScreen();
});

test("the activity log's export has the filter of the list", async () => {
  const { api } = await renderApp({ screen: { name: "ActivityLog" } });
  await pressControl("Filtrele");
  await pressControl("Onaylar", "checkbox");
  await pressControl("Uygula");
  await screen.findByText("Ödeme onaylandı");

  await pressControl("Dışa aktar");

  expect(api.listRequests("GET /company/activity/export")[0].url).toContain("category=approvals");
});
