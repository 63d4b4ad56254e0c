import { StyleSheet } from "react-native";

import { IconTile } from "@/components/IconTile";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Biller } from "@/lib/bills/queries";

import { CATEGORY_APPEARANCES } from "./appearances";

interface BillerHeaderProps {
  category: Biller["category"];
  title: string;
  captions: string[];
}

export function BillerHeader({ category, title, captions }: BillerHeaderProps) {
  return (
    <Row>
      <IconTile {...CATEGORY_APPEARANCES[category]} />
      <Stack style={styles.titles}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {captions.join(" · ")}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
