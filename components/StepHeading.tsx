import { LargeTitle } from "./LargeTitle";
import { Stack } from "./Stack";
import { Text } from "./Text";

export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="xs">
      <LargeTitle title={title} />
      {message && <Text color="textMuted">{message}</Text>}
    </Stack>
  );
}
