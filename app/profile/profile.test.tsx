import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { usePreferences } from "@/lib/preferences";

const PROFILE = { name: "Profile" };

test("a denied camera permission shows a link to the settings", async () => {
  await renderApp({
    screen: PROFILE,
    device: { imagePicker: { pickSquarePhoto: async () => "denied" } },
  });
  fireEvent.press(screen.getByRole("button", { name: "Profil fotoğrafını değiştir" }));
  const { onDismiss } = screen.getByLabelText("Profil fotoğrafı").props;

  fireEvent.press(screen.getByRole("button", { name: "Fotoğraf çek" }));
  await act(async () => onDismiss());

  expect(await screen.findByRole("button", { name: "Ayarları aç" })).toBeOnTheScreen();
});

test("biometric unlock stays off when verification fails", async () => {
  const biometrics = { checkAvailability: async () => true, verifyUser: async () => false };
  await renderApp({ screen: PROFILE, device: { biometrics } });

  await act(async () => fireEvent(screen.getByLabelText("Biyometrik kilit"), "valueChange", true));

  expect(usePreferences.getState().biometricUserId).toBeNull();
});
