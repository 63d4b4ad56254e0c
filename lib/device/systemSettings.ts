export type SystemSettingsAdapter = object;

export const systemSettings: SystemSettingsAdapter = {};
