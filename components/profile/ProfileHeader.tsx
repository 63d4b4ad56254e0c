import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { User } from "@/lib/api/types";
import { usePhotoChange } from "@/lib/profile/usePhotoChange";
import { useDevice } from "@/lib/services";
import { createStyles, useTheme } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

import { Avatar } from "./Avatar";
import { PhotoSheet } from "./PhotoSheet";

/** Shows the user's photo and name. Pressing the photo opens the sheet that changes it. */
export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { systemSettings } = useDevice();
  const photoChange = usePhotoChange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Stack gap="xs" style={styles.header}>
        <Touchable
          aria-label={t("profile.photo.edit")}
          aria-busy={photoChange.isRunning}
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
      <PhotoSheet
        isOpen={isSheetOpen}
        hasPhoto={user.photoUrl !== null}
        onClose={() => setIsSheetOpen(false)}
        onSelect={photoChange.run}
      />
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
