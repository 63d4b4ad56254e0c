import { createContext, useContext } from "react";

import type { Api } from "@/lib/api/client";
import type { Device } from "@/lib/device";

export interface Services {
  api: Api;
  apiUrl: string;
  device: Device;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called inside <App>");
  return services;
}

export function useApi(): Api {
  return useServices().api;
}

export function useDevice(): Device {
  return useServices().device;
}
