import { useTranslation } from "react-i18next";

import { Timeline } from "@/components/Timeline";
import type { ApplicationDetail } from "@/lib/financing/queries";
import { listApplicationSteps } from "@/lib/financing/timeline";
import { useFormat } from "@/lib/i18n/useFormat";

export function ApplicationTimeline({ application }: { application: ApplicationDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const steps = listApplicationSteps(application).map(({ title, time, state }) => ({
    title: t(title),
    caption: time ? formatDate(time, "dateTime") : undefined,
    state,
  }));
  return <Timeline steps={steps} />;
}
