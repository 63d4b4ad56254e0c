import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import {
  type Attachment,
  type AttachmentSource,
  useAttachmentPicker,
} from "@/lib/financing/attachments";
import type { DocumentKind } from "@/lib/financing/queries";
import { useDevice } from "@/lib/services";
import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

const KINDS: DocumentKind[] = ["invoice", "income_proof", "other"];
const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
  { source: "file", icon: "document-outline" },
];

interface ListedDocument {
  kind: DocumentKind;
  name: string;
  /** Undefined if the document cannot be removed. */
  onRemove: (() => void) | undefined;
}

interface DocumentsCardProps {
  documents: ListedDocument[];
  /** The subtitle of a kind without documents. */
  emptyHint: string;
  requestedKind?: DocumentKind | null;
  onAttach: (attachment: Attachment) => Promise<void> | void;
}

/** Shows an add row for each document kind, followed by the attached documents of that kind. */
export function DocumentsCard({
  documents,
  emptyHint,
  requestedKind,
  onAttach,
}: DocumentsCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { systemSettings } = useDevice();
  const picker = useAttachmentPicker(onAttach);
  const { deferCallback, runDeferred } = useAfterDismissal();
  const [chosenKind, setChosenKind] = useState<DocumentKind>("invoice");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(kind: DocumentKind) {
    setChosenKind(kind);
    setIsSheetOpen(true);
  }

  function selectSource(source: AttachmentSource) {
    deferCallback(() => picker.run(chosenKind, source));
    setIsSheetOpen(false);
  }

  function renderKind(kind: DocumentKind) {
    const attached = documents.filter((document) => document.kind === kind);
    const isRequested = kind === requestedKind;
    if (kind === "other" && !isRequested && attached.length === 0) return null;
    const isComplete = attached.length > 0 && !isRequested;
    const emptyTone = isRequested ? "warning" : "primary";
    return (
      <View key={kind}>
        <ListRow
          leading={
            <IconTile
              icon={isComplete ? "checkmark" : "attach-outline"}
              tone={isComplete ? "positive" : emptyTone}
            />
          }
          title={t(`financing.documents.kinds.${kind}`)}
          subtitle={isComplete ? t("financing.documents.addMore") : emptyHint}
          trailing={
            picker.isRunning && kind === chosenKind ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="add" color="primary" />
            )
          }
          disabled={picker.isRunning}
          onPress={() => openSheet(kind)}
        />
        {attached.map((document, index) => (
          <DocumentRow key={index} document={document} />
        ))}
      </View>
    );
  }

  return (
    <>
      <ListCard title={t("financing.documents.title")}>{KINDS.map(renderKind)}</ListCard>
      <ErrorBanner error={picker.error} />
      {picker.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message={t("financing.documents.cameraDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: () => systemSettings.openAppSettings(),
          }}
        />
      )}
      <BottomSheet
        title={t(`financing.documents.kinds.${chosenKind}`)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDismissed={runDeferred}
      >
        <ListCard>
          {SOURCES.map(({ source, icon }) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`financing.documents.${source}`)}
              onPress={() => selectSource(source)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}

function DocumentRow({ document: { name, onRemove } }: { document: ListedDocument }) {
  const { t } = useTranslation();
  const title = name || t("financing.documents.photo");
  return (
    <ListRow
      icon={name ? "document-outline" : "image-outline"}
      tone="info"
      title={title}
      trailing={
        onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t("financing.documents.remove", { name: title })}
              onPress={onRemove}
            />
          </View>
        )
      }
    />
  );
}

// Offsets the touch target's padding, so that the icon is aligned with the add icons.
const styles = StyleSheet.create({ removeButton: { marginRight: -space.md } });
