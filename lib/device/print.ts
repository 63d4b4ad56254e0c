import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

export interface PrintAdapter {
  /** Lays `html` out on A4 pages and returns the PDF's URI. */
  printToPdf(html: string): Promise<string>;
}

const A4_POINTS = { width: 595, height: 842 };
/** iOS takes its margins from here, and Android from the document's `@page` rule. */
const MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };
/** Prevents WebKit from adding the document's `@page` margins to `MARGIN_POINTS`. */
const NO_PAGE_MARGINS = "<style>@page { margin: 0 !important; }</style>";

export const print: PrintAdapter = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({
      html: Platform.OS === "ios" ? html + NO_PAGE_MARGINS : html,
      ...A4_POINTS,
      margins: MARGIN_POINTS,
      // Without `textZoom`, Android's WebView scales the text by the phone's font size.
      textZoom: 100,
    });
    return uri;
  },
};
