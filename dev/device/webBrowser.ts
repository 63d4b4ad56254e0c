// expo-web-browser opens a window in a browser, so the real adapter serves there too.
export { webBrowser } from "@/lib/device/webBrowser";
