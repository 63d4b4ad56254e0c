import { View } from "react-native";

import { createStyles } from "@/styles/theme";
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
}

/** An empty list, a denied permission or any other state that needs a next step. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <Icon name={icon} size={24} />
      </View>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="secondary" color="textMuted" align="center">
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
  action: { marginTop: space.xs, paddingHorizontal: space.screen },
}));
