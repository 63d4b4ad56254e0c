import { View } from "react-native";

import { createStyles, getTint } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Uses the error colour for the icon, and announces `message` to screen readers. */
  isError?: boolean;
}

/** An empty list, a denied permission or any other state that needs a next step. */
export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={[styles.circle, isError && styles.errorCircle]}>
        <Icon name={icon} size={24} color={isError ? "negative" : "text"} />
      </View>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text
          role={isError ? "alert" : undefined}
          variant="secondary"
          color="textMuted"
          align="center"
        >
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
  circle: {
    width: size.control,
    height: size.control,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fill,
  },
  errorCircle: { backgroundColor: getTint(colors.negative) },
  action: { marginTop: space.xs, paddingHorizontal: space.screen },
}));
