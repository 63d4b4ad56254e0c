import { openBrowserAsync } from "expo-web-browser";

import { themes } from "@/styles/theme";

export interface WebBrowserAdapter {
  /** Shows `url` in the system's in-app browser, which has WebRTC and its own permissions. */
  openPage(url: string): Promise<void>;
}

export const webBrowser: WebBrowserAdapter = {
  async openPage(url) {
    const { brand, onBrand } = themes.light.colors;
    await openBrowserAsync(url, {
      toolbarColor: brand,
      controlsColor: onBrand,
      dismissButtonStyle: "close",
    });
  },
};
