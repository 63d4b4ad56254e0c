import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { Query } from "@/lib/api/useApiQuery";

/** Shows the loading or error state of `query`, until a form's default values have loaded. */
export function QueryScreen({ query }: { query: Query<unknown> }) {
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
