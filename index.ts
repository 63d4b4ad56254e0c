import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "@/app/App";
import { requireApiUrl } from "@/lib/api/apiUrl";
import { phoneDevice } from "@/lib/device";
import { disableReachabilityProbe } from "@/lib/network";

disableReachabilityProbe();
phoneDevice.crashReports.startReporting(Constants.expoConfig?.extra?.bugsnag?.apiKey);

const apiUrl = requireApiUrl(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, fetch, device: phoneDevice }));
