import { useMemo, useSyncExternalStore } from "react";

import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/location";

import { getCoordinates, measureDistance } from "./geometry";
import { getLocalTime, getOpeningStatus, type OpeningStatus } from "./openingHours";

export type Directory = Schemas["LocationDirectory"];
export type BankLocation = Schemas["LocationResponse"];

export interface NearbyLocation extends BankLocation {
  distanceMeters: number;
  opening: OpeningStatus;
}

export interface LocationFilters {
  service?: "branch" | "depositAtm";
  isOpenNow?: boolean;
}

const MINUTE_MILLISECONDS = 60_000;
const TICK_MILLISECONDS = 5_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MILLISECONDS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(getServerTime() / MINUTE_MILLISECONDS) * MINUTE_MILLISECONDS;
}

function offersService(location: BankLocation, service: LocationFilters["service"]): boolean {
  if (service === "depositAtm") return location.kind === "atm" && location.acceptsDeposit;
  return service === undefined || location.kind === service;
}

/** Returns the locations that match the filters now, sorted by distance from `origin`. */
export function useNearbyLocations(
  { items, calendar }: Directory,
  origin: Coordinates,
  { service, isOpenNow }: LocationFilters,
): NearbyLocation[] {
  const now = useSyncExternalStore(subscribeToTicks, getCurrentMinute);
  return useMemo(() => {
    const localTime = getLocalTime(now, calendar);
    return items
      .filter((location) => offersService(location, service))
      .map((location) => ({
        ...location,
        distanceMeters: measureDistance(origin, getCoordinates(location)),
        opening: getOpeningStatus(location.hours, localTime),
      }))
      .filter((location) => !isOpenNow || location.opening.isOpen)
      .sort((a, b) => a.distanceMeters - b.distanceMeters);
  }, [items, calendar, origin, service, isOpenNow, now]);
}
