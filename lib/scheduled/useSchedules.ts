import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";
import { getTransferInputs } from "@/lib/transfers/useTransfer";

export type Schedule = Schemas["ScheduleResponse"];
export type ScheduleDetail = Schemas["ScheduleDetailResponse"];

/** Returns the active schedules, sorted by `nextDate`. */
export function useActiveSchedules(): Query<Schedule[]> {
  const query = useApiQuery("/scheduled-transfers", {});
  return { ...query, data: query.data?.items };
}

export function useSchedule(id: string) {
  return useApiQuery("/scheduled-transfers/{id}", { path: { id } });
}

/** Returns a function that creates a draft and caches it for the review step. */
export function useCreateScheduleDraft() {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (body: Schemas["ScheduleDraftRequest"]) => {
    const draft = await getData(api.POST("/scheduled-transfers/drafts", { body }));
    primeQuery("/scheduled-transfers/{id}", { path: { id: draft.id } }, draft);
    return draft;
  };
}

/** Returns the inputs that recreate `schedule`. */
export function getScheduleInputs(schedule: Schedule): Schemas["ScheduleDraftRequest"] {
  const { frequency, startDate, endDate } = schedule;
  return { ...getTransferInputs(schedule), frequency, startDate, endDate };
}
