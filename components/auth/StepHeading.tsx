import { LargeTitle } from "@/components/LargeTitle";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="xs">
      <LargeTitle title={title} />
      {message && <Text color="textMuted">{message}</Text>}
    </Stack>
  );
}
