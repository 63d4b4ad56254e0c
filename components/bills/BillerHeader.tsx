import { IconTile } from "@/components/IconTile";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Biller } from "@/lib/bills/queries";
import { useCompactLayout } from "@/lib/useCompactLayout";

import { CATEGORY_APPEARANCES } from "./appearances";

interface BillerHeaderProps {
  category: Biller["category"];
  title: string;
  captions: string[];
}

export function BillerHeader({ category, title, captions }: BillerHeaderProps) {
  const isCompact = useCompactLayout();
  return (
    <Row gap="md">
      <IconTile {...CATEGORY_APPEARANCES[category]} />
      <Stack fill>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {captions.join(isCompact ? "\n" : " · ")}
        </Text>
      </Stack>
    </Row>
  );
}
