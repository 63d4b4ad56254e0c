export type MapViewAdapter = object;

export const mapView: MapViewAdapter = {};
