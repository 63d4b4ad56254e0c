import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/app/App";
import type { Device } from "@/lib/device";
import { disableReachabilityProbe } from "@/lib/network";

import { SmsBanner } from "./SmsBanner";
import { exposeAutomationHooks } from "./automation";

const isBrowser = Platform.OS === "web";
const device: Device = isBrowser
  ? require("./device").standInDevice
  : require("@/lib/device").phoneDevice;

// The API runs on the machine that serves the bundle.
const host = isBrowser ? "127.0.0.1" : Constants.expoConfig?.hostUri?.split(":")[0];
const query = new URLSearchParams(isBrowser ? window.location.search : "");
const apiUrl = `http://${host}:${query.get("apiPort") ?? process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
const isAutomated = query.has("automation");

disableReachabilityProbe();
if (isAutomated) exposeAutomationHooks();

registerRootComponent(function DevApp() {
  return (
    <>
      <App apiUrl={apiUrl} fetch={fetch} device={device} />
      {!isAutomated && <SmsBanner apiUrl={apiUrl} />}
    </>
  );
});
