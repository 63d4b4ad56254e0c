import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Banner, HelpBanner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { type CompanyUser, isUnconfirmedSigner, ROLE_TONES } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatPhone } from "@/utils/phone";

import { PendingChangeBanner } from "./PendingChangeBanner";
import { UserAvatar } from "./UserAvatar";

export function UserSummary({ user, onConfirm }: { user: CompanyUser; onConfirm: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bankName = t("company.activity.bank");
  const canConfirm = user.canEdit && user.pendingChangeId === null;
  return (
    <>
      <Stack gap="sm" style={styles.header}>
        <UserAvatar user={user} isLarge />
        <Text variant="heading" role="heading" align="center" style={styles.name}>
          {user.name}
        </Text>
        <Row style={styles.badges}>
          <Badge tone={ROLE_TONES[user.role]} label={t(`common.roles.${user.role}`)} />
          {!user.isActive && <Badge tone="negative" label={t("company.users.inactive")} />}
        </Row>
      </Stack>
      {!user.canEdit && <HelpBanner message={t("company.errors.self_edit")} />}
      <PendingChangeBanner changeId={user.pendingChangeId} />
      {user.isActive && isUnconfirmedSigner(user) && (
        <Banner
          icon="shield-outline"
          message={t("company.detail.unconfirmed", { names: user.sponsorNames.join(", ") })}
          action={
            canConfirm ? { label: t("company.detail.confirm"), onPress: onConfirm } : undefined
          }
        />
      )}
      {user.isActive && user.hasTemporaryPassword && (
        <Banner tone="warning" icon="key-outline" message={t("company.detail.invited")} />
      )}
      <DetailList
        details={[
          { label: t("company.fields.nationalId"), value: user.nationalId },
          { label: t("company.fields.phone"), value: formatPhone(user.phone) },
          {
            label: t("company.differences.fields.can_view_salaries"),
            value: user.canViewSalaries && t("company.differences.values.true"),
          },
          { label: t("company.fields.addedOn"), value: formatDate(user.createdAt) },
          { label: t("company.fields.addedBy"), value: user.addedByName },
          {
            label: t("company.fields.phoneSetBy"),
            value: user.phoneSetByName !== user.addedByName && (user.phoneSetByName ?? bankName),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
  name: { alignSelf: "stretch" },
  badges: { flexWrap: "wrap", justifyContent: "center" },
});
