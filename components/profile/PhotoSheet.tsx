import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useAfterDismissal } from "@/components/useAfterDismissal";
import { useIsOffline } from "@/lib/network";
import type { PhotoChoice } from "@/lib/profile/usePhotoChange";

interface PhotoSheetProps {
  isOpen: boolean;
  hasPhoto: boolean;
  onClose: () => void;
  onSelect: (choice: PhotoChoice) => void;
}

export function PhotoSheet({ isOpen, hasPhoto, onClose, onSelect }: PhotoSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { deferCallback, runDeferred } = useAfterDismissal();

  function selectChoice(choice: PhotoChoice) {
    deferCallback(() => onSelect(choice));
    onClose();
  }

  return (
    <BottomSheet
      title={t("profile.photo.title")}
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={runDeferred}
    >
      <ListCard>
        <ListRow
          icon="camera-outline"
          title={t("profile.photo.camera")}
          disabled={isOffline}
          onPress={() => selectChoice("camera")}
        />
        <ListRow
          icon="images-outline"
          title={t("profile.photo.library")}
          disabled={isOffline}
          onPress={() => selectChoice("library")}
        />
        {hasPhoto && (
          <ListRow
            leading={<IconTile icon="trash-outline" tone="negative" />}
            title={t("profile.photo.remove")}
            trailing={null}
            disabled={isOffline}
            onPress={() => selectChoice("remove")}
          />
        )}
      </ListCard>
    </BottomSheet>
  );
}
