import { Children } from "react";

import * as textModule from "@/components/Text";

/** Records each render of `Text`. Call it before `renderApp`. */
export function spyOnTextRenders() {
  const spy = jest.spyOn(textModule, "Text");
  return {
    restore: () => spy.mockRestore(),
    clear: () => void spy.mockClear(),
    /** The distinct texts rendered since the last `clear`. */
    listTexts: () => [
      ...new Set(spy.mock.calls.map(([{ children }]) => Children.toArray(children).join(""))),
    ],
  };
}
