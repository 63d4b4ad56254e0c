import type { Hono } from "hono";

import { createAccountsRoutes } from "./accounts";
import { createApprovalsRoutes } from "./approvals";
import { createAuthRoutes } from "./auth";
import { createBillsRoutes } from "./bills";
import { createBulkRoutes } from "./bulk";
import { createCalculatorsRoutes } from "./calculators";
import { createCardsRoutes } from "./cards";
import { createCompanyRoutes } from "./company";
import { createDevicesRoutes } from "./devices";
import { createFinancingRoutes } from "./financing";
import { createGoldRoutes } from "./gold";
import { createHomeRoutes } from "./home";
import { createLoansRoutes } from "./loans";
import { createMapRoutes } from "./map";
import { createMarketsRoutes } from "./markets";
import { createOnboardingRoutes } from "./onboarding";
import { createParticipationRoutes } from "./participation";
import { createProfileRoutes } from "./profile";
import { createQrRoutes } from "./qr";
import { createSavedRoutes } from "./saved";
import { createSavingRoutes } from "./saving";
import { createScheduledRoutes } from "./scheduled";
import type { BankState } from "./state";
import { createSupportRoutes } from "./support";
import { createTransfersRoutes } from "./transfers";
import { createZakatRoutes } from "./zakat";

export const routeFactories: ((state: BankState) => Hono)[] = [
  createAccountsRoutes,
  createApprovalsRoutes,
  createAuthRoutes,
  createBillsRoutes,
  createBulkRoutes,
  createCalculatorsRoutes,
  createCardsRoutes,
  createCompanyRoutes,
  createDevicesRoutes,
  createFinancingRoutes,
  createGoldRoutes,
  createHomeRoutes,
  createLoansRoutes,
  createMapRoutes,
  createMarketsRoutes,
  createOnboardingRoutes,
  createParticipationRoutes,
  createProfileRoutes,
  createQrRoutes,
  createSavedRoutes,
  createSavingRoutes,
  createScheduledRoutes,
  createSupportRoutes,
  createTransfersRoutes,
  createZakatRoutes,
];
