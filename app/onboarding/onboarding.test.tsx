import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createInMemoryApi } from "@/dev/api";
import { buildAvailability, buildOnboardingCase, CASE_TOKEN } from "@/dev/api/onboarding";
import { standInDevice } from "@/dev/device";
import { renderApp } from "@/dev/testing/renderApp";
import { confirmDiscard } from "@/dev/testing/sheets";
import { navigationRef } from "@/lib/navigation";
import { CASE_TOKEN_KEYS } from "@/lib/onboarding/useCaseToken";

const DETAILS = {
  "Ad soyad": "Işıl Çınar",
  "T.C. kimlik no": "10000000146",
  "Kimlik seri no": "a12b 34567",
  "Doğum tarihi": "3.4.1990",
  "Cep telefonu": "0532 111 22 33",
};

async function renderCase(fields, { api = createInMemoryApi(), device, token = CASE_TOKEN } = {}) {
  if (token) await standInDevice.secureStorage.setItem(CASE_TOKEN_KEYS.new_customer, token);
  if (fields) api.setResponse("GET /onboarding/case", buildOnboardingCase(fields));
  return renderApp({ api, device, isSignedIn: false, screen: { name: "Onboarding" } });
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function goBack() {
  await act(async () => navigationRef.goBack());
}

async function fillDetails(values = {}) {
  for (const [label, text] of Object.entries({ ...DETAILS, ...values })) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

test("no case starts without consent", async () => {
  await renderCase(null, { token: null });

  await pressButton("Başla");

  await screen.findByText(/30 gün sonra silinir/);
  expect(screen.getByRole("button", { name: "Devam" })).toBeDisabled();
});

test("a denied camera permission links to the settings", async () => {
  const openAppSettings = jest.fn();
  const idCamera = { ...standInDevice.idCamera, requestPermission: async () => false };
  await renderCase(null, { device: { idCamera, systemSettings: { openAppSettings } } });

  await pressButton("Ayarları aç");

  expect(openAppSettings).toHaveBeenCalled();
});

test("a failed upload keeps the photo for a retry", async () => {
  const { api } = await renderCase(null);
  api.injectFault("PUT /onboarding/case/id-images/front", { status: 503 });
  await pressButton("Fotoğraf çek");
  await pressButton("Kullan");
  await screen.findByText(/hizmet veremiyoruz/);

  api.clearFaults();
  await pressButton("Kullan");

  expect(await screen.findByText("Kimliğin arka yüzü")).toBeOnTheScreen();
});

test.each([
  ["T.C. kimlik no", "10000000147", "T.C. kimlik numarası geçersiz."],
  ["Doğum tarihi", `01.01.${new Date().getFullYear() - 10}`, /18 yaşını/],
])("an invalid %s is a field error and sends nothing", async (label, text, message) => {
  const { api } = await renderCase({ step: "details" });
  await fillDetails({ [label]: text });

  await pressButton("Kod gönder");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.listRequests("PUT /onboarding/case/details")).toEqual([]);
});

test("typed details survive a retake and are sent in the API's format", async () => {
  const { api } = await renderCase({ step: "details" });
  api.setResponse("PUT /onboarding/case/id-images/front", buildOnboardingCase({ step: "details" }));
  await fillDetails();
  await pressButton(/Kimliğin ön yüzü/);
  await pressButton("Fotoğraf çek");
  await pressButton("Kullan");

  await pressButton("Kod gönder");

  await screen.findByLabelText("Onay kodu");
  expect(api.listRequests("PUT /onboarding/case/details")[0].body).toMatchObject({
    idCardSerial: "A12B34567",
    birthDate: "1990-04-03",
  });
});

test("going back from a retake's preview returns to the camera", async () => {
  await renderCase({ step: "details" });
  await pressButton(/Kimliğin ön yüzü/);
  await pressButton("Fotoğraf çek");

  await goBack();

  expect(screen.getByRole("button", { name: "Fotoğraf çek" })).toBeOnTheScreen();
});

test("going back from a retake's camera returns to the details", async () => {
  await renderCase({ step: "details" });
  await pressButton(/Kimliğin ön yüzü/);

  await goBack();

  expect(screen.getByLabelText("Ad soyad")).toBeOnTheScreen();
});

test("going back from unchanged details returns to the code", async () => {
  await renderCase({ step: "phone" });
  await pressButton("Telefonu veya bilgileri değiştir");

  await goBack();

  expect(await screen.findByLabelText("Onay kodu")).toBeOnTheScreen();
});

test("discarding changed details returns to the code", async () => {
  await renderCase({ step: "phone" });
  await pressButton("Telefonu veya bilgileri değiştir");
  await fillDetails();
  await goBack();

  await confirmDiscard();

  expect(await screen.findByLabelText("Onay kodu")).toBeOnTheScreen();
});

test("outside opening hours only booking is offered", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /onboarding/availability", { ...buildAvailability(), isOpen: false });

  await renderCase({ step: "schedule" }, { api });

  expect(await screen.findByRole("checkbox", { name: "10:30" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Sıraya gir" })).toBeNull();
});

test("a full slot cannot be chosen", async () => {
  await renderCase({ step: "schedule" });

  expect(await screen.findByRole("checkbox", { name: "10:00" })).toBeDisabled();
});

test("a queued applicant's phone is registered for notifications", async () => {
  const pushDevice = { platform: "ios", deviceToken: "device" };
  const notifications = {
    ...standInDevice.notifications,
    requestPushDevice: async () => pushDevice,
  };

  const { api } = await renderCase({ step: "queued" }, { device: { notifications } });

  await waitFor(() =>
    expect(api.listRequests("PUT /onboarding/case/device")[0].body).toEqual(pushDevice),
  );
});

test("joining opens the server's link in the browser", async () => {
  const openPage = jest.fn();
  await renderCase({ step: "call_ready" }, { device: { webBrowser: { openPage } } });

  await pressButton("Görüşmeye katıl");

  await waitFor(() =>
    expect(openPage).toHaveBeenCalledWith("https://api.test/onboarding/call#link-token"),
  );
});

test("a deleted case can be started again", async () => {
  await renderCase(null, { token: "deleted" });

  await pressButton("Yeniden başvur");

  expect(await screen.findByRole("button", { name: "Başla" })).toBeOnTheScreen();
});

test("a failed load keeps the case token", async () => {
  const api = createInMemoryApi();
  api.injectFault("GET /onboarding/case", { status: 503 });

  await renderCase(null, { api });

  await screen.findByText("Tekrar dene");
  expect(await standInDevice.secureStorage.getItem(CASE_TOKEN_KEYS.new_customer)).toBe(CASE_TOKEN);
});

test("an approved applicant's sign-in starts with their customer number", async () => {
  await renderCase({ status: "approved", step: "approved", customerNo: "144264839" });

  await pressButton("Giriş yap");

  expect(await screen.findByDisplayValue("144264839")).toBeOnTheScreen();
});
