import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";

export type Availability = Schemas["OnboardingAvailabilityResponse"];

const REFRESH_INTERVAL_MILLISECONDS = 15_000;

export function useAvailability() {
  return useApiQuery(
    "/onboarding/availability",
    {},
    { refreshInterval: REFRESH_INTERVAL_MILLISECONDS },
  );
}

export function formatOpeningHours({ openingHour, closingHour }: Availability): string {
  return [openingHour, closingHour].map((hour) => `${String(hour).padStart(2, "0")}:00`).join("–");
}
