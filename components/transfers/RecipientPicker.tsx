import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BottomSheet } from "@/components/BottomSheet";
import { Card, ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Stack } from "@/components/Stack";
import { FieldFrame } from "@/components/TextField";
import type { Account } from "@/lib/api/types";
import type { Recipient } from "@/lib/transfers/formValues";
import { type RecipientGroup, useRecipientGroups } from "@/lib/transfers/useRecipientGroups";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { space } from "@/styles/tokens";

import { RecipientRow } from "./RecipientRow";

interface RecipientPickerProps {
  source: Account;
  recipient: Recipient | null;
  onChange: (recipient: Recipient) => void;
  error: string | undefined;
}

export function RecipientPicker({ source, recipient, onChange, error }: RecipientPickerProps) {
  const { t } = useTranslation();
  const query = useRecipientGroups(source);
  const isCompact = useCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  // Looks `recipient` up in the list, because the form's initial value has no label or bank.
  const listedRecipient = query.data
    ?.flatMap((group) => group.recipients)
    .find((item) => item.iban === recipient?.iban);
  const triggerProps = {
    trailing: <Icon name="chevron-down" size={18} color="textMuted" />,
    onPress: () => setIsOpen(true),
  };

  function renderGroup({ kind, recipients }: RecipientGroup) {
    return (
      <Stack key={kind} gap="sm">
        <Overline role="heading">{t(`transfers.recipient.groups.${kind}`)}</Overline>
        <ListCard>
          {recipients.map((item) => (
            <RecipientRow
              key={item.iban}
              recipient={item}
              role="radio"
              aria-checked={item.iban === recipient?.iban}
              trailing={item.iban === recipient?.iban && <Icon name="checkmark" color="primary" />}
              onPress={() => {
                onChange(item);
                setIsOpen(false);
              }}
            />
          ))}
        </ListCard>
      </Stack>
    );
  }

  return (
    <FieldFrame label={t("transfers.details.recipient")} error={error}>
      <Card flush style={isCompact && styles.wideCard}>
        {recipient ? (
          <RecipientRow recipient={listedRecipient ?? recipient} {...triggerProps} />
        ) : (
          <ListRow
            icon="people-outline"
            title={t("transfers.recipient.choose")}
            {...triggerProps}
          />
        )}
      </Card>
      <BottomSheet
        title={t("transfers.recipient.choose")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <QueryView query={query}>
          {(groups) =>
            groups.length > 0 ? (
              groups.map(renderGroup)
            ) : (
              <EmptyState
                icon="people-outline"
                title={t("transfers.recipient.emptyTitle")}
                message={t("transfers.recipient.emptyMessage")}
              />
            )
          }
        </QueryView>
      </BottomSheet>
    </FieldFrame>
  );
}

// Extends into the outer card's padding, to leave more width for large text.
const styles = StyleSheet.create({ wideCard: { marginHorizontal: -space.md } });
