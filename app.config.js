const BRAND_COLOR = "#073B37";
const permissionTexts = require("./assets/locales/en.json").ios;
// Both stores reject an upload that repeats a build number.
const buildNumber = process.env.BUILD_NUMBER ?? "1";

module.exports = {
  name: "Kervan",
  slug: "kervan",
  version: "1.5.0",
  scheme: "kervan",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: { tr: "./assets/locales/tr.json", en: "./assets/locales/en.json" },
  ios: {
    bundleIdentifier: "com.kervankatilim.mobile",
    buildNumber,
    appStoreUrl: process.env.APP_STORE_URL,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The native stack's `statusBarStyle` needs this. `<StatusBar>` uses a deprecated iOS call.
      UIViewControllerBasedStatusBarAppearance: true,
      // Allows plain HTTP only on the local network, for the development servers.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Required because the share sheet's "Save Image" runs in the app's process.
      NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: "com.kervankatilim.mobile",
    versionCode: Number(buildNumber),
    playStoreUrl: "https://play.google.com/store/apps/details?id=com.kervankatilim.mobile",
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // WRITE_EXTERNAL_STORAGE is not blocked: before Android 10 the image picker's camera needs it.
    blockedPermissions: [
      // The video call runs in the browser, which on Android has permissions of its own.
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
    ],
  },
  plugins: [
    // iOS 27 terminates an app that was built with its SDK and has no scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 96, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        // The video call in iOS's in-app browser uses the app's camera and microphone permissions.
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, so the App Store requires this usage description.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      "expo-notifications",
      { icon: "./assets/splash-icon.png", color: BRAND_COLOR, defaultChannel: "default" },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
    // Applies until the first response of GET /configuration.
    defaultConfiguration: {
      fastLimit: "100000.00",
      atmNoteSize: 10,
      sessionIdleSeconds: 300,
      maxDailyTransferLimit: "5000000.00",
      qrConfirmationThreshold: "5000.00",
      minAppVersion: null,
    },
  },
};
