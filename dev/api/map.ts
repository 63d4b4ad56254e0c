import { Hono } from "hono";

import type { BankLocation, Directory } from "@/lib/map/nearbyLocations";

import { respondWith } from "./responses";

export function buildLocation(overrides: Partial<BankLocation> = {}): BankLocation {
  return {
    id: "fatih-branch",
    kind: "branch",
    name: "Fatih Şubesi",
    city: "İstanbul",
    address: "Fevzi Paşa Cad. No: 41, Fatih",
    lat: 41.0166,
    lng: 28.9437,
    hours: "09:00-17:00",
    acceptsDeposit: true,
    ...overrides,
  };
}

export function buildDirectory(overrides: Partial<Directory> = {}): Directory {
  const atm = { kind: "atm", hours: "24/7" } as const;
  const ankara = { city: "Ankara", lat: 39.9208, lng: 32.8541 };
  return {
    items: [
      buildLocation(),
      buildLocation({ ...atm, id: "fatih-atm", name: "Fatih ATM", lng: 28.958 }),
      buildLocation({ ...atm, ...ankara, id: "atm", name: "Kızılay ATM", acceptsDeposit: false }),
    ],
    cities: [
      { name: "İstanbul", lat: 41.0151, lng: 28.9595 },
      { name: ankara.city, lat: ankara.lat, lng: ankara.lng },
    ],
    calendar: { holidays: ["2027-03-09"], halfDays: ["2027-03-08"], halfDayClosingTime: "12:30" },
    ...overrides,
  };
}

export function createMapRoutes() {
  return new Hono().get("/locations", () => respondWith<Directory>(buildDirectory()));
}
