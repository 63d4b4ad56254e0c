import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildCompanyUser } from "@/dev/api/company";
import { OTP_CODE } from "@/dev/api/state";
import { renderApp } from "@/dev/testing/renderApp";
import { getActionLabel } from "@/lib/company/activity";
import { i18n } from "@/lib/i18n";

const ADD = { name: "CompanyUserAdd" };
const EDIT = { name: "CompanyUserEdit", params: { userId: "maker" } };
const DETAIL = { name: "CompanyUserDetail", params: { userId: "maker" } };

async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function submitNewUser(nationalId = "19090909018") {
  await fillField("Ad soyad", "Deniz Aydın");
  await fillField("T.C. kimlik no", nationalId);
  await fillField("Cep telefonu", "+90 (555) 123 45 67");
  await fillField("Kimlik seri no", "c34d56789");
  await pressControl("Devam");
}

async function getSavedChange(api) {
  await fillField("Onay kodu", OTP_CODE);
  await screen.findByText("Eklenme tarihi");
  return api.listRequests("PUT /company/users/maker")[0].body;
}

test("an invalid national ID sends no code", async () => {
  const { api } = await renderApp({ screen: ADD });

  await submitNewUser("19090909019");

  expect(await screen.findByText("T.C. kimlik numarası geçersiz.")).toBeOnTheScreen();
  expect(api.listRequests("POST /company/users/challenge")).toEqual([]);
});

test("a new user starts as a viewer of no account", async () => {
  const { api } = await renderApp({ screen: ADD });

  await submitNewUser();

  await screen.findByLabelText("Onay kodu");
  const [{ body }] = api.listRequests("POST /company/users/challenge");
  expect(body).toMatchObject({ role: "viewer", permissions: [] });
});

test("the code step warns about a user with no account", async () => {
  await renderApp({ screen: ADD });

  await submitNewUser();

  expect(await screen.findByText(/hiçbir hesabı göremeyecek/)).toBeOnTheScreen();
});

test.each([
  ["Hazırlayan", { canInitiate: true, canApprove: false }],
  ["Onaylayan", { canInitiate: false, canApprove: true }],
])("enabling an account for the role %s preselects %j", async (role, expectedGrants) => {
  const { api } = await renderApp({ screen: ADD });
  await pressControl("Rol: İzleyici");
  await pressControl(new RegExp(role), "radio");

  fireEvent(screen.getByLabelText(/^Cari hesap/), "valueChange", true);
  await submitNewUser();

  await screen.findByLabelText("Onay kodu");
  const [{ body }] = api.listRequests("POST /company/users/challenge");
  expect(body.permissions).toMatchObject([{ ...expectedGrants, perTxLimit: "0.00" }]);
});

test("a phone that is in use is reported and the form is kept", async () => {
  const { api } = await renderApp({ screen: ADD });
  const problem = { errorCode: "company_phone_in_use", fieldErrors: [{ field: "phone" }] };
  api.injectFault("POST /company/users/challenge", { status: 409, problem });

  await submitNewUser();

  expect(await screen.findByText(/başka bir kullanıcıya kayıtlı/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Ad soyad")).toHaveDisplayValue("Deniz Aydın");
});

test("limits are sent as decimal strings", async () => {
  const { api } = await renderApp({ screen: EDIT });

  await fillField("Günlük limit", "25.000,5");
  await pressControl("Devam");

  const { permissions } = await getSavedChange(api);
  expect(permissions).toMatchObject([{ perTxLimit: "10000.00", dailyLimit: "25000.50" }]);
});

test("demoting a maker to viewer drops the right to pay", async () => {
  const { api } = await renderApp({ screen: EDIT });

  await pressControl("Rol: Hazırlayan");
  await pressControl(/İzleyici/, "radio");
  await pressControl("Devam");

  const { permissions } = await getSavedChange(api);
  expect(permissions).toMatchObject([{ canInitiate: false, perTxLimit: "0.00" }]);
});

test("a permission on an account that the form does not list is kept", async () => {
  const api = createInMemoryApi();
  api.state.accounts = [];
  await renderApp({ api, screen: EDIT });

  await fillField("Ad soyad", "Can Yılmaz");
  await pressControl("Devam");

  expect((await getSavedChange(api)).permissions).toEqual(buildCompanyUser().permissions);
});

test("deactivation keeps the user's permissions", async () => {
  const { api } = await renderApp({ screen: DETAIL });

  await pressControl("Erişimi kapat");

  const { permissions } = buildCompanyUser();
  expect(await getSavedChange(api)).toMatchObject({ isActive: false, permissions });
});

test("an admin's own page has no edit button", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /company/users/maker", buildCompanyUser({ canEdit: false }));

  await renderApp({ api, screen: DETAIL });

  await screen.findByText(/başka bir yönetici/);
  expect(screen.queryByRole("button", { name: "Düzenle" })).toBeNull();
});

test("a 403 shows the permission denied state", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /company/users", { status: 403 });

  await renderApp({ api, screen: { name: "CompanyUsers" } });

  expect(await screen.findByText("Bu sayfa için yetkiniz yok")).toBeOnTheScreen();
});

test("an activity row shows its action, amount, actor and time", async () => {
  await renderApp({ screen: { name: "ActivityLog" } });

  expect(await screen.findByText("Ödeme onaylandı")).toBeOnTheScreen();
  expect(screen.getByText(/₺15\.000,00 · Ege Ambalaj.*Murat Demir · 10:00/s)).toBeOnTheScreen();
});

test.each([
  ["transfer.sent", "Transfer gönderildi"],
  ["transfer.archived", "Transfer işlemi"],
  ["vault.opened", "Diğer işlem"],
])("the action %s reads as %s", (action, expected) => {
  expect(getActionLabel(action, i18n.getFixedT("tr"))).toBe(expected);
});
