import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner, ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { OtpStep } from "@/components/OtpStep";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { getData } from "@/lib/api/client";
import type { OtpProof, Schemas, User } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { deleteActivation, saveActivation } from "@/lib/auth/activations";
import { playResultHaptic } from "@/lib/haptics";
import { useFormat } from "@/lib/i18n/useFormat";
import { useStepBack } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useUser } from "@/lib/session/store";

type ActivePhone = Schemas["DeviceResponse"];

const MAX_NAME_LENGTH = 40;
const BENEFITS = [
  { name: "signIn", icon: "log-in-outline" },
  { name: "payments", icon: "finger-print-outline" },
  { name: "protection", icon: "shield-checkmark-outline" },
] as const;

export function ActivePhoneScreen() {
  const user = useUser();
  return user ? <ActivePhoneFlow user={user} /> : null;
}

function ActivePhoneFlow({ user }: { user: User }) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const query = useApiQuery(
    "/devices",
    {},
    {
      // Stores the activation locally if the server lists this phone as active, in case the
      // response to the activation request was lost.
      onSuccess: ({ items: [phone] }) =>
        void (phone?.isCurrent && saveActivation(device, user, phone.id)),
    },
  );
  const phone = query.data?.items[0];
  const [newDevice, setNewDevice] = useState<Schemas["NewDevice"]>();
  useStepBack(newDevice !== undefined, () => setNewDevice(undefined));

  const activation = useAction(async (body: Schemas["DeviceActivationRequest"]) => {
    const activated = await getData(api.POST("/devices", { body }));
    await saveActivation(device, user, activated.id);
    await query.mutate({ items: [activated], nextCursor: null }, { revalidate: false });
    playResultHaptic("success");
    setNewDevice(undefined);
  });
  const start = useAction(
    async () => {
      const name = Constants.deviceName?.trim().slice(0, MAX_NAME_LENGTH);
      const publicKey = await device.signingKeys.getPublicKey(user.id);
      activation.clearError();
      setNewDevice({ name: name || t("profile.device.defaultName"), publicKey });
    },
    { changesData: false },
  );

  async function removePhone({ id }: ActivePhone) {
    await api.DELETE("/devices/{id}", { params: { path: { id } } });
    await deleteActivation(device, user.id);
  }

  if (newDevice) {
    return (
      <OtpStep
        subjectKey={`device/${newDevice.publicKey}`}
        requestChallenge={() => getData(api.POST("/devices/challenge", { body: newDevice }))}
        onSubmit={(proof: OtpProof) => activation.run({ ...newDevice, ...proof })}
        error={activation.error}
      >
        <DetailList details={[{ label: t("profile.device.name"), value: newDevice.name }]} />
      </OtpStep>
    );
  }

  const footer = query.data && !phone?.isCurrent && (
    <>
      <ErrorBanner error={start.error} />
      <MoneyButton
        label={t("profile.device.activate")}
        isLoading={start.isRunning}
        onPress={start.run}
      />
    </>
  );
  const state = phone?.isCurrent ? "active" : "inactive";
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {() => (
          <>
            <ResultHeader
              icon={phone?.isCurrent ? "checkmark" : "phone-portrait-outline"}
              tone={phone?.isCurrent ? "positive" : "primary"}
              title={t(`profile.device.${state}.title`)}
              message={t(`profile.device.${state}.message`)}
            />
            {phone && <PhoneCard phone={phone} />}
            {phone && !phone.isCurrent && (
              <Banner tone="warning" message={t("profile.device.replaces")} />
            )}
            <ListCard>
              {BENEFITS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`profile.device.benefits.${name}`)}
                  subtitle={t(`profile.device.benefits.${name}Hint`)}
                />
              ))}
            </ListCard>
            {phone && (
              <ConfirmButton
                label={t("profile.device.remove")}
                title={t("profile.device.removeTitle", { name: phone.name })}
                message={t("profile.device.removeMessage")}
                confirmLabel={t("profile.device.removeConfirm")}
                onConfirm={() => removePhone(phone)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PhoneCard({ phone }: { phone: ActivePhone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const badge = phone.isCurrent ? (
    <Badge tone="positive" label={t("profile.device.thisPhone")} />
  ) : (
    <Badge tone="warning" label={t("profile.device.otherPhone")} />
  );
  return (
    <ListCard>
      <ListRow
        icon="phone-portrait-outline"
        title={phone.name}
        subtitle={t("profile.device.since", { time: formatDate(phone.activatedAt, "dateTime") })}
        valueCaption={badge}
      />
    </ListCard>
  );
}
