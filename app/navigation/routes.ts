import type { NavigatorScreenParams } from "@react-navigation/native";

import type { AccountsRoutes } from "@/app/accounts/screens";
import type { ApprovalsRoutes } from "@/app/approvals/screens";
import type { AuthRoutes } from "@/app/auth/screens";
import type { BillsRoutes } from "@/app/bills/screens";
import type { BulkRoutes } from "@/app/bulk/screens";
import type { CalculatorsRoutes } from "@/app/calculators/screens";
import type { CardsRoutes } from "@/app/cards/screens";
import type { CompanyRoutes } from "@/app/company/screens";
import type { FinancingRoutes } from "@/app/financing/screens";
import type { GoldRoutes } from "@/app/gold/screens";
import type { LoansRoutes } from "@/app/loans/screens";
import type { MapRoutes } from "@/app/map/screens";
import type { MarketsRoutes } from "@/app/markets/screens";
import type { OnboardingRoutes } from "@/app/onboarding/screens";
import type { ParticipationRoutes } from "@/app/participation/screens";
import type { ProfileRoutes } from "@/app/profile/screens";
import type { QrRoutes } from "@/app/qr/screens";
import type { SavedRoutes } from "@/app/saved/screens";
import type { SavingRoutes } from "@/app/saving/screens";
import type { ScheduledRoutes } from "@/app/scheduled/screens";
import type { SearchRoutes } from "@/app/search/screens";
import type { SupportRoutes } from "@/app/support/screens";
import type { TransfersRoutes } from "@/app/transfers/screens";
import type { UpcomingRoutes } from "@/app/upcoming/screens";
import type { ZakatRoutes } from "@/app/zakat/screens";

export type TabRoutes = {
  HomeTab: undefined;
  TransferTab: undefined;
  MarketsTab: undefined;
  CardsTab: undefined;
  ApprovalsTab: undefined;
  MenuTab: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountsRoutes &
  ApprovalsRoutes &
  AuthRoutes &
  BillsRoutes &
  BulkRoutes &
  CalculatorsRoutes &
  CardsRoutes &
  CompanyRoutes &
  FinancingRoutes &
  GoldRoutes &
  LoansRoutes &
  MapRoutes &
  MarketsRoutes &
  OnboardingRoutes &
  ParticipationRoutes &
  ProfileRoutes &
  QrRoutes &
  SavedRoutes &
  SavingRoutes &
  ScheduledRoutes &
  SearchRoutes &
  SupportRoutes &
  TransfersRoutes &
  UpcomingRoutes &
  ZakatRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends RootRoutes {}
  }
}
