import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { Query } from "@/lib/api/useApiQuery";

/** The skeleton or the error of a form whose default values come from `query`. */
export function QueryScreen({ query }: { query: Query<unknown> }) {
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
