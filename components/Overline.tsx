import { usePreferences } from "@/lib/preferences";
import { convertToUpperCase } from "@/utils/text";

import { Text, type TextProps } from "./Text";

/** A small upper-case heading. `textTransform` would turn Turkish `i` into `I`. */
export function Overline({ children, ...props }: TextProps & { children: string }) {
  const language = usePreferences((state) => state.language);
  return (
    <Text variant="overline" color="textMuted" {...props}>
      {convertToUpperCase(children, language)}
    </Text>
  );
}
