import { createContext, type Ref, use, useEffect, useImperativeHandle, useRef } from "react";
import type { TextInput } from "react-native";

/** Whether the enclosing sheet has been presented. Undefined outside a sheet. */
export const SheetShownContext = createContext<boolean | undefined>(undefined);

/** Android opens no keyboard for an input that takes focus before its sheet's window is shown. */
export function useAutoFocus(autoFocus: boolean | undefined, ref: Ref<TextInput> | undefined) {
  const isSheetShown = use(SheetShownContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useEffect(() => {
    if (autoFocus && isSheetShown) inputRef.current?.focus();
  }, [autoFocus, isSheetShown]);
  return { ref: inputRef, autoFocus: autoFocus && isSheetShown === undefined };
}
