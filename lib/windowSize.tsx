import { createContext, type PropsWithChildren, use, useMemo } from "react";
import { Dimensions, type ScaledSize, useWindowDimensions } from "react-native";

type WindowSize = Pick<ScaledSize, "width" | "fontScale">;

const WindowSizeContext = createContext<WindowSize>(Dimensions.get("window"));

export function WindowSizeProvider({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  const windowSize = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  return <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>;
}

/**
 * Reads the window size from a context, which avoids the per-caller subscription of
 * `useWindowDimensions`.
 */
export function useWindowSize(): WindowSize {
  return use(WindowSizeContext);
}
