import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A flat bordered surface. `flush` removes its padding and the gap between its children. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

interface ListCardProps extends PropsWithChildren {
  title?: string;
  onSeeAll?: () => void;
  /** Replaces "See all" beside the title. */
  accessory?: ReactNode;
}

/** A card of rows with dividers between them, under an optional title. */
export function ListCard({ title, onSeeAll, accessory, children }: ListCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card flush>
      {title !== undefined && (
        <Row style={styles.header}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
          {onSeeAll && (
            <Touchable
              aria-label={`${title}: ${t("common.seeAll")}`}
              onPress={onSeeAll}
              style={styles.seeAll}
            >
              <Text variant="caption" color="textMuted">
                {t("common.seeAll")}
              </Text>
              <Icon name="chevron-forward" size={14} color="textMuted" />
            </Touchable>
          )}
        </Row>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {(index > 0 || title !== undefined) && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: "hidden",
  },
  padded: { padding: space.lg, gap: space.lg },
  divider: { height: 1, backgroundColor: colors.border },
  header: { minHeight: 48, flexWrap: "wrap", rowGap: 0, paddingHorizontal: space.lg },
  title: { flexGrow: 1, paddingVertical: space.md },
  seeAll: { flexDirection: "row", alignItems: "center", gap: space.xs },
}));
