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

function getPluginOptions(name) {
  return config.plugins.find(([pluginName]) => pluginName === name)[1];
}

test("the iOS build has the scene life cycle", () => {
  expect(getPluginOptions("expo-build-properties").ios.enableSceneSupport).toBe(true);
});

test("the iOS build has the motion text that the App Store demands", () => {
  expect(getPluginOptions("expo-location").motionUsagePermission).toContain("motion");
});

test("BUILD_NUMBER numbers both builds", () => {
  jest.replaceProperty(process, "env", { ...process.env, BUILD_NUMBER: "42" });
  jest.resetModules();

  const { ios, android } = require("../app.config");

  expect([ios.buildNumber, android.versionCode]).toEqual(["42", 42]);
});
