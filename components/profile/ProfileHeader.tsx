import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { User } from "@/lib/api/types";
import { useIsOffline } from "@/lib/network";
import { type PhotoChoice, usePhotoChange } from "@/lib/profile/usePhotoChange";
import { useDevice } from "@/lib/services";
import { createStyles, useTheme } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

import { Avatar } from "./Avatar";

/** The user's name under their photo, which a press changes. */
export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { systemSettings } = useDevice();
  const isOffline = useIsOffline();
  const photoChange = usePhotoChange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingChoice = useRef<PhotoChoice>(undefined);

  function closeSheet(choice?: PhotoChoice) {
    pendingChoice.current = choice;
    setIsSheetOpen(false);
  }

  // iOS cannot present the picker while the sheet is still closing.
  function runPendingChoice() {
    if (pendingChoice.current) void photoChange.run(pendingChoice.current);
    pendingChoice.current = undefined;
  }

  return (
    <>
      <Stack gap="xs" style={styles.header}>
        <Touchable
          aria-label={t("profile.photo.edit")}
          aria-busy={photoChange.isRunning}
          disabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
          style={styles.photo}
        >
          <Avatar user={user} size={96} />
          <View style={styles.editBadge}>
            {photoChange.isRunning ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon name="camera" size={16} color="onPrimary" />
            )}
          </View>
        </Touchable>
        <Text variant="heading" role="heading" align="center">
          {user.name}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {user.role
            ? `${user.companyName} · ${t(`common.roles.${user.role}`)}`
            : t("profile.individual")}
        </Text>
      </Stack>
      <ErrorBanner error={photoChange.error} />
      {photoChange.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message={t("profile.photo.cameraDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: () => systemSettings.openAppSettings(),
          }}
        />
      )}
      <BottomSheet
        title={t("profile.photo.title")}
        isOpen={isSheetOpen}
        onClose={() => closeSheet()}
        onDismissed={runPendingChoice}
      >
        <ListCard>
          <ListRow
            icon="camera-outline"
            title={t("profile.photo.camera")}
            onPress={() => closeSheet("camera")}
          />
          <ListRow
            icon="images-outline"
            title={t("profile.photo.library")}
            onPress={() => closeSheet("library")}
          />
          {user.photoUrl !== null && (
            <ListRow
              leading={<IconTile icon="trash-outline" tone="negative" />}
              title={t("profile.photo.remove")}
              trailing={null}
              onPress={() => closeSheet("remove")}
            />
          )}
        </ListCard>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { alignItems: "center" },
  photo: { marginBottom: space.sm },
  editBadge: {
    position: "absolute",
    right: -space.xs,
    bottom: -space.xs,
    width: size.iconTile,
    height: size.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
