import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useIsInitialRender } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { LargeTitle } from "@/components/LargeTitle";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PendingChanges } from "@/components/company/PendingChanges";
import { type Approval, MAX_BATCH_SIZE, usePendingApprovals } from "@/lib/approvals/queries";
import { usePendingChanges } from "@/lib/company/changes";
import { playSelectionHaptic } from "@/lib/haptics";

import { DecisionButtons } from "./DecisionButtons";
import { PendingApprovalCard, PendingApprovalSkeleton } from "./PendingApprovalCard";

/** The number of cards in the initial render, which is enough to fill the viewport. */
const INITIAL_CARD_COUNT = 2;

interface PendingApprovalsProps {
  viewSwitch: ReactNode;
  onShowHistory: () => void;
}

export function PendingApprovals({ viewSwitch, onShowHistory }: PendingApprovalsProps) {
  const { t } = useTranslation();
  const query = usePendingApprovals();
  const pendingChanges = usePendingChanges();
  const changes = pendingChanges.data?.filter((change) => change.canDecide) ?? [];
  const approvals = query.data ?? [];
  // A trade cannot be in a batch, because its approval needs its own quote.
  const selectable = approvals.filter((approval) => approval.kind !== "trade");
  const mountedApprovals = useIsInitialRender()
    ? approvals.slice(0, INITIAL_CARD_COUNT)
    : approvals;
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selected = approvals.filter((approval) => selectedIds?.includes(approval.id));
  // Selection mode ends once the selected items have been decided.
  const isSelectionDecided = Boolean(selectedIds?.length) && selected.length === 0;
  const isSelecting = selectedIds !== null && selectable.length > 1 && !isSelectionDecided;

  function selectApprovals(items: Approval[]) {
    playSelectionHaptic();
    setSelectedIds(items.slice(0, MAX_BATCH_SIZE).map((approval) => approval.id));
  }

  function getSelection(approval: Approval) {
    const isSelected = selected.includes(approval);
    const others = selected.filter((item) => item !== approval);
    return {
      isSelected,
      onToggle: () => selectApprovals(isSelected ? others : [...others, approval]),
    };
  }

  const selectButton = selectable.length > 1 && (
    <Button
      variant="text"
      label={t(isSelecting ? "common.cancel" : "approvals.select")}
      onPress={() => setSelectedIds(isSelecting ? null : [])}
    />
  );
  const selectionBar = isSelecting && (
    <>
      <Row spread>
        <Text variant="rowTitle">{t("approvals.selected", { itemCount: selected.length })}</Text>
        <Button
          variant="text"
          label={t("approvals.selectAll")}
          onPress={() => selectApprovals(selectable)}
        />
      </Row>
      <DecisionButtons approvals={selected} />
    </>
  );

  return (
    <Screen
      queries={[query, pendingChanges]}
      header={<LargeTitle title={t("common.tabs.approvals")} accessory={selectButton} />}
      footer={selectionBar}
    >
      {viewSwitch}
      {!isSelecting && <PendingChanges changes={changes} />}
      <QueryView query={query} skeleton={<PendingApprovalSkeleton />}>
        {() =>
          approvals.length + changes.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("approvals.empty.pendingTitle")}
              message={t("approvals.empty.pendingMessage")}
              action={{ label: t("approvals.empty.showHistory"), onPress: onShowHistory }}
            />
          ) : (
            (isSelecting ? selectable : mountedApprovals).map((approval) => (
              <PendingApprovalCard
                key={approval.id}
                approval={approval}
                selection={isSelecting ? getSelection(approval) : undefined}
              />
            ))
          )
        }
      </QueryView>
      {query.hasMore && (
        <Button variant="secondary" label={t("approvals.showMore")} onPress={query.loadMore} />
      )}
    </Screen>
  );
}
