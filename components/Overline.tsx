import { usePreferences } from "@/lib/preferences";
import { convertToUpperCase } from "@/utils/text";

import { Text, type TextProps } from "./Text";

/**
 * A small upper-case heading. It avoids `textTransform`, which maps Turkish `i` to `I`, not `İ`.
 */
export function Overline({ children, ...props }: TextProps & { children: string }) {
  const language = usePreferences((state) => state.language);
  return (
    <Text variant="overline" color="textMuted" {...props}>
      {convertToUpperCase(children, language)}
    </Text>
  );
}
