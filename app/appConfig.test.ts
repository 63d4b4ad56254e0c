import englishLocale from "@/assets/locales/en.json";
import turkishLocale from "@/assets/locales/tr.json";

const config = require("../app.config");

test("each iOS permission text exists in both languages", () => {
  expect(Object.keys(turkishLocale.ios)).toEqual(Object.keys(englishLocale.ios));
});

test("the storage permission that the camera needs before Android 10 is not blocked", () => {
  expect(config.android.blockedPermissions).not.toContain(
    "android.permission.WRITE_EXTERNAL_STORAGE",
  );
});
