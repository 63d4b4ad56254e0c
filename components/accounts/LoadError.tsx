import { View } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import type { Query } from "@/lib/api/useApiQuery";
import { space } from "@/styles/tokens";

interface LoadErrorProps {
  query: Query<unknown>;
  /** The title of the section that `query` fills. With it, the error is shown in a titled card. */
  title?: string;
}

/** Shows the error and a retry button if `query` failed without cached data, and else nothing. */
export function LoadError({ query, title }: LoadErrorProps) {
  if (query.data !== undefined || !query.error) return null;
  const banner = <ErrorBanner error={query.error} onRetry={query.refresh} />;
  if (!title) return banner;
  return (
    <ListCard title={title}>
      <View style={{ padding: space.lg }}>{banner}</View>
    </ListCard>
  );
}
