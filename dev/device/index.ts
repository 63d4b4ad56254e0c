import type { Device } from "@/lib/device";

import { appearance } from "./appearance";
import { biometrics } from "./biometrics";
import { cipher } from "./cipher";
import { crashReports } from "./crashReports";
import { datePicker } from "./datePicker";
import { dialer } from "./dialer";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { idCamera } from "./idCamera";
import { imagePicker } from "./imagePicker";
import { location } from "./location";
import { mapView } from "./mapView";
import { notifications } from "./notifications";
import { print } from "./print";
import { qrScanner } from "./qrScanner";
import { screenPrivacy } from "./screenPrivacy";
import { secureStorage } from "./secureStorage";
import { share } from "./share";
import { signingKeys } from "./signingKeys";
import { systemSettings } from "./systemSettings";
import { webBrowser } from "./webBrowser";

/** Stand-ins for the browser preview and for Jest. */
export const standInDevice: Device = {
  appearance,
  biometrics,
  cipher,
  crashReports,
  datePicker,
  dialer,
  documentPicker,
  files,
  idCamera,
  imagePicker,
  location,
  mapView,
  notifications,
  print,
  qrScanner,
  screenPrivacy,
  secureStorage,
  share,
  signingKeys,
  systemSettings,
  webBrowser,
};
