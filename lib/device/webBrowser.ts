export type WebBrowserAdapter = object;

export const webBrowser: WebBrowserAdapter = {};
