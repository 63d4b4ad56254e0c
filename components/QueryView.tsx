import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/api/errors";
import type { Query } from "@/lib/api/useApiQuery";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

import { ErrorBanner } from "./Banner";
import { EmptyState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** Renders an error as a banner instead of a full error state, for a small part of a screen. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `query` as its data, a skeleton, a permission-denied state or an error with a retry. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  isInline,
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
  if (!query.error) return skeleton;
  if (isInline) return <ErrorBanner error={query.error} onRetry={query.refresh} />;
  return (
    <EmptyState
      isError
      icon="cloud-offline-outline"
      title={t("common.loadFailed")}
      message={getErrorMessage(query.error)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: () => void query.refresh() }}
    />
  );
}
