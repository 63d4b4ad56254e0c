import type { ScreenDefinition } from "@/app/navigation/definitions";

export type CompanyRoutes = {
  CompanyUsers: undefined;
  ActivityLog: undefined;
};

export const companyScreens: ScreenDefinition[] = [];
