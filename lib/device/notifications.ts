export type NotificationsAdapter = object;

export const notifications: NotificationsAdapter = {};
