import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, space } from "@/styles/tokens";

import { ListCard } from "./Card";
import { Skeleton } from "./Skeleton";
import { Row, Stack } from "./Stack";

const ROW_COUNT = 4;

/** The skeleton of a `ResultHeader` above a `DetailList`. */
export function ResultSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" accessible role="progressbar" aria-label={t("common.loading")}>
      <Stack gap="md" style={styles.header}>
        <Skeleton width={64} height={64} borderRadius={radius.round} />
        <Skeleton width="50%" height={22} />
        <Skeleton width="60%" height={38} />
      </Stack>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} spread style={styles.row}>
            <Skeleton width="30%" />
            <Skeleton width="40%" />
          </Row>
        ))}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
  row: { padding: space.lg },
});
