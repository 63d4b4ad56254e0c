import type { WebBrowserAdapter } from "@/lib/device/webBrowser";

export const webBrowser: WebBrowserAdapter = {};
