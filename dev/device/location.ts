import type { LocationAdapter } from "@/lib/device/location";

export const location: LocationAdapter = {};
