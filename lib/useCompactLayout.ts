import { useWindowSize } from "./windowSize";

const MIN_ROW_WIDTH = 280;

/** True when large text leaves too little width for a row, whose parts should then stack. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < MIN_ROW_WIDTH;
}
