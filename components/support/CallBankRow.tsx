import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useConfiguration } from "@/lib/api/useConfiguration";
import { useDevice } from "@/lib/services";
import { showToast } from "@/lib/toast";

/** Dials `supportPhone`. Without that setting, refers to the number on the customer's card. */
export function CallBankRow({ title }: { title: string }) {
  const { t } = useTranslation();
  const { dialer } = useDevice();
  const { supportPhone } = useConfiguration();
  if (!supportPhone) {
    return <ListRow icon="call-outline" title={title} subtitle={t("support.help.numberOnCard")} />;
  }
  const callBank = () =>
    dialer
      .dialNumber(supportPhone)
      .catch(() => showToast(t("support.help.cannotCall", { phone: supportPhone }), "info"));
  return <ListRow icon="call-outline" title={title} subtitle={supportPhone} onPress={callBank} />;
}
