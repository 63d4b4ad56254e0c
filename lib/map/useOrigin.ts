import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useMemo, useState } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { PositionResult } from "@/lib/device/location";
import { useDevice } from "@/lib/services";

import { getCoordinates } from "./geometry";
import type { Directory } from "./nearbyLocations";

const DEFAULT_CITY = { name: "İstanbul", lat: 41.0151, lng: 28.9595 };

/** Persists the selected city as a device-level setting, so a sign-out does not clear it. */
export const useCityStore = create<{ cityName: string }>()(
  persist(() => ({ cityName: DEFAULT_CITY.name }), {
    name: "map-city",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export type Origin = ReturnType<typeof useOrigin>;

/** Returns the point that distances are measured from: the device's position or the city. */
export function useOrigin(cities: Directory["cities"]) {
  const { location } = useDevice();
  const cityName = useCityStore((state) => state.cityName);
  const [position, setPosition] = useState<PositionResult>();
  const [prefersCity, setPrefersCity] = useState(false);

  useEffect(() => void location.requestPosition().then(setPosition), [location]);

  const city = cities.find(({ name }) => name === cityName) ?? DEFAULT_CITY;
  const { lat, lng } = city;
  const cityCenter = useMemo(() => getCoordinates({ lat, lng }), [lat, lng]);
  const devicePosition = position?.status === "found" ? position.coordinates : undefined;
  const isDevice = devicePosition !== undefined && !prefersCity;

  return {
    coordinates: isDevice ? devicePosition : cityCenter,
    /** Undefined while the origin is the device. */
    cityName: isDevice ? undefined : city.name,
    hasPosition: devicePosition !== undefined,
    selectCity(name: string) {
      useCityStore.setState({ cityName: name });
      setPrefersCity(true);
    },
    async locateDevice(): Promise<PositionResult["status"]> {
      const result = await location.requestPosition();
      setPosition(result);
      setPrefersCity(false);
      return result.status;
    },
  };
}
