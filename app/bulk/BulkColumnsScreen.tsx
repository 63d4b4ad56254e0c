import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { useAction } from "@/lib/api/useAction";
import {
  assignColumn,
  getColumnName,
  getSuggestedColumns,
  OPTIONAL_FIELDS,
  REQUIRED_FIELDS,
} from "@/lib/bulk/columns";
import {
  type ColumnField,
  endColumnPicking,
  fetchLayout,
  type FileLayout,
  type PickedFile,
  useColumnPicking,
  useDraftUpload,
} from "@/lib/bulk/useFileUpload";
import { useApi } from "@/lib/services";

const NO_COLUMN = -1;

export function BulkColumnsScreen({ navigation }: ScreenProps<"BulkColumns">) {
  const { t } = useTranslation();
  const [{ file, layout }] = useState(useColumnPicking.getState);
  useEffect(() => endColumnPicking, []);

  if (!file || !layout) {
    return (
      <Screen>
        <EmptyState icon="document-attach-outline" title={t("bulk.uploadAgain")} />
      </Screen>
    );
  }
  return (
    <ColumnForm
      file={file}
      initialLayout={layout}
      onUploaded={(bulkPaymentId) => navigation.replace("BulkPaymentDetail", { bulkPaymentId })}
    />
  );
}

interface ColumnFormProps {
  file: PickedFile;
  initialLayout: FileLayout;
  onUploaded: (draftId: string) => void;
}

function ColumnForm({ file, initialLayout, onUploaded }: ColumnFormProps) {
  const { t } = useTranslation();
  const api = useApi();
  const uploadDraft = useDraftUpload();
  const [layout, setLayout] = useState(initialLayout);
  const [columns, setColumns] = useState(getSuggestedColumns(layout));
  const sheetName = layout.sheetName ?? undefined;
  const upload = useAction(
    async () =>
      onUploaded(await uploadDraft(file, { sheetName, columns: JSON.stringify(columns) })),
    { changesData: false },
  );
  const sheetChange = useAction(
    async (name: string) => {
      const sheetLayout = await fetchLayout(api, file, name);
      setLayout(sheetLayout);
      setColumns(getSuggestedColumns(sheetLayout));
    },
    { changesData: false },
  );

  const options = layout.columns.map((column) => ({
    value: column.index,
    title: getColumnName(column),
    subtitle: column.sample,
  }));

  function renderField(field: ColumnField) {
    const isOptional = OPTIONAL_FIELDS.includes(field);
    const isMissing = !isOptional && columns[field] === undefined;
    const sample = layout.columns.find(({ index }) => index === columns[field])?.sample;
    return (
      <SelectField
        key={field}
        label={t(`bulk.fields.${field}`)}
        options={
          isOptional ? [{ value: NO_COLUMN, title: t("bulk.columns.none") }, ...options] : options
        }
        value={columns[field] ?? NO_COLUMN}
        hint={sample ? t("bulk.columns.sample", { sample }) : undefined}
        error={isMissing ? t("bulk.columns.required") : undefined}
        onChange={(index) =>
          setColumns(assignColumn(columns, field, index === NO_COLUMN ? undefined : index))
        }
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={upload.error ?? sheetChange.error} />
          <MoneyButton
            label={t("bulk.columns.confirm")}
            disabled={REQUIRED_FIELDS.some((field) => columns[field] === undefined)}
            isLoading={upload.isRunning || sheetChange.isRunning}
            onPress={upload.run}
          />
        </>
      }
    >
      <Banner message={t("bulk.columns.message")} />
      <Card>
        {layout.sheetNames.length > 1 && (
          <SelectField
            label={t("bulk.reading.sheet")}
            options={layout.sheetNames.map((name) => ({ value: name, title: name }))}
            value={sheetName}
            onChange={sheetChange.run}
          />
        )}
        {REQUIRED_FIELDS.map(renderField)}
      </Card>
      <Card>{OPTIONAL_FIELDS.map(renderField)}</Card>
    </Screen>
  );
}
