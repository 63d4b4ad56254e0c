import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCompactLayout } from "@/lib/useCompactLayout";
import { useWindowSize } from "@/lib/windowSize";
import { estimateLongestWordWidth } from "@/styles/textFit";
import type { ColorName, Tone } from "@/styles/theme";
import { size, space, typography } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const MAX_TITLE_LINE_COUNT = 4;
const MIN_TITLE_WIDTH = 88;
/** A `value` with more characters is rendered under the titles, to leave them enough width. */
const MAX_INLINE_VALUE_LENGTH = 17;

export interface ListRowProps extends Pick<
  TouchableProps,
  "disabled" | "role" | "aria-checked" | "aria-label"
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The tint of `icon`. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Text or a badge under the value. */
  valueCaption?: ReactNode;
  /** Replaces the chevron that a pressable row without a value has. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "primary",
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const isCompact = useCompactLayout() || (value ?? "").length > MAX_INLINE_VALUE_LENGTH;
  const { fontScale } = useWindowSize();
  const wordWidth = estimateLongestWordWidth(title, typography.rowTitle.fontSize);
  const titlesStyle = { flexBasis: Math.max(MIN_TITLE_WIDTH, wordWidth) * fontScale };
  const hasChevron = onPress && value === undefined && trailing === undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <View style={isCompact ? styles.compactTitles : [styles.titles, titlesStyle]}>
          <Text variant="rowTitle" numberOfLines={isCompact ? undefined : MAX_TITLE_LINE_COUNT}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {(value !== undefined || valueCaption !== undefined) && (
          <View style={isCompact ? styles.compactValues : styles.values}>
            {value !== undefined && (
              <Text variant="rowTitle" color={valueColor} tabular>
                {value}
              </Text>
            )}
            {typeof valueCaption === "string" ? (
              <Text variant="caption" color="textMuted" tabular>
                {valueCaption}
              </Text>
            ) : (
              valueCaption
            )}
          </View>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={16} color="textMuted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  // A value that leaves no room for the title's longest word wraps under the titles.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  compactBody: { flexDirection: "column", flexWrap: "nowrap", alignItems: "flex-start" },
  compactTitles: { maxWidth: "100%" },
  compactValues: { maxWidth: "100%", alignItems: "flex-start" },
  titles: { flexGrow: 1, maxWidth: "100%" },
  values: { alignItems: "flex-end", marginLeft: "auto" },
});
