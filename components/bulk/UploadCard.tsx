import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { MoneyButton } from "@/components/MoneyButton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useFileUpload } from "@/lib/bulk/useFileUpload";
import { useDevice } from "@/lib/services";
import { shareCsv } from "@/lib/sharing";
import { BYTE_ORDER_MARK } from "@/utils/text";

interface UploadCardProps {
  /** The accounts that the user may pay from. */
  accounts: Account[];
}

export function UploadCard({ accounts }: UploadCardProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [chosenId, setChosenId] = useState<string>();
  const accountId = chosenId ?? accounts[0]?.id;
  const upload = useFileUpload("push");
  const shareTemplate = useAction(
    () =>
      shareCsv(device, t("bulk.templateName"), `${BYTE_ORDER_MARK}${t("bulk.templateHeader")}\r\n`),
    { changesData: false },
  );
  if (accountId === undefined) return null;

  return (
    <>
      <AccountPicker
        label={t("bulk.source")}
        accounts={accounts}
        accountId={accountId}
        onChange={setChosenId}
      />
      <Card>
        <Stack gap="xs">
          <Text variant="section" role="heading">
            {t("bulk.uploadTitle")}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t("bulk.uploadMessage")}
          </Text>
        </Stack>
        <ErrorBanner error={upload.error ?? shareTemplate.error} />
        <Stack gap="sm">
          <MoneyButton
            icon="document-attach-outline"
            label={t("bulk.pickFile")}
            isLoading={upload.isRunning}
            onPress={() => upload.run({ accountId })}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t("bulk.shareTemplate")}
            onPress={shareTemplate.run}
          />
        </Stack>
      </Card>
    </>
  );
}
