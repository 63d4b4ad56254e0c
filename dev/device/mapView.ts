import type { MapViewAdapter } from "@/lib/device/mapView";

export const mapView: MapViewAdapter = {};
