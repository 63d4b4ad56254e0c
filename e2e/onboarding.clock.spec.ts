import { test } from "./support/app";
import { createCase } from "./support/onboarding";
import { advanceClock, getLatestCode } from "./support/server";

test("acceptance check 3: Expired temporary password", async ({ app }) => {
  const applicant = await createCase("approved");
  const temporaryPassword = await getLatestCode(applicant.phone);
  await advanceClock(37 * 60 * 60);

  await app.open();
  await app.pressButton("Bireysel giriş");
  await app.fillFields({ "IDLABEL": applicant.nationalId, Şifre: temporaryPassword });
  await app.pressButton("SUBMITLABEL");

  await app.expectText("EXPIRED");
});
