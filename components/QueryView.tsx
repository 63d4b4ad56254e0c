import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/api/errors";
import type { Query } from "@/lib/api/useApiQuery";

import { ErrorBanner } from "./Banner";
import { EmptyState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, or else its skeleton, its denial or its error with a retry. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (hasErrorCode(query.error, "forbidden")) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("common.accessDenied.title")}
        message={t("common.accessDenied.message")}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorBanner error={query.error} onRetry={query.refresh} /> : skeleton;
}
