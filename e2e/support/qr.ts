import { type AppDriver, expect } from "./app";
import { submitSimulatorForm } from "./simulator";

/** Completes the displayed QR session through the ATM simulator. */
export async function completeAtmSession(app: AppDriver, amount: string): Promise<void> {
  const reference = await app.getText(/^[0-9]{6}-[0-9A-Z]{10}$/).innerText();
  expect(await submitSimulatorForm("terminals/complete", { reference, amount })).toContain(
    "counted",
  );
}

/** `label` names one of the codes that the scanner's stand-in offers. */
export async function scanCode(app: AppDriver, label: string): Promise<void> {
  await app.navigate("QrScan");
  await app.pressButton(label);
}

export async function denyCamera(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => localStorage.setItem("camera", "denied"));
}
