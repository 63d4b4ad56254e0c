import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import type { CompanyUser } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";

import { DifferenceList } from "./DifferenceList";

interface StaleUserStepProps {
  staleUser: CompanyUser;
  onContinue: (currentUser: CompanyUser) => void;
}

/** Shows the changes that were applied after `staleUser` was fetched. */
export function StaleUserStep({ staleUser, onContinue }: StaleUserStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const [{ id, version }] = useState(staleUser);
  const path = { id };
  const query = useApiQuery("/company/users/{id}/changes", {
    path,
    query: { sinceVersion: version },
  });
  const reloading = useAction(async () =>
    onContinue(await getData(api.GET("/company/users/{id}", { params: { path } }))),
  );

  return (
    <Screen
      queries={[query]}
      footer={
        <>
          <ErrorBanner error={reloading.error} />
          <Button
            label={t("company.stale.reload")}
            isLoading={reloading.isRunning}
            onPress={reloading.run}
          />
        </>
      }
    >
      <ResultHeader
        icon="git-compare-outline"
        tone="warning"
        title={t("company.stale.title")}
        message={t("company.stale.message")}
      />
      <QueryView query={query}>
        {({ items }) =>
          items.map((change) => (
            <Fragment key={change.id}>
              <Text variant="caption" color="textMuted">
                {t("company.activity.actor", {
                  name: change.requesterName ?? t("company.activity.bank"),
                  time: formatDate(change.decidedAt ?? change.createdAt, "dateTime"),
                })}
              </Text>
              <DifferenceList differences={change.differences} />
            </Fragment>
          ))
        }
      </QueryView>
    </Screen>
  );
}
