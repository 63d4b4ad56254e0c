export type LocationAdapter = object;

export const location: LocationAdapter = {};
