import { accountsScreens } from "@/app/accounts/screens";
import { approvalsScreens } from "@/app/approvals/screens";
import { authScreens } from "@/app/auth/screens";
import { billsScreens } from "@/app/bills/screens";
import { bulkScreens } from "@/app/bulk/screens";
import { calculatorsScreens } from "@/app/calculators/screens";
import { cardsScreens } from "@/app/cards/screens";
import { companyScreens } from "@/app/company/screens";
import { financingScreens } from "@/app/financing/screens";
import { goldScreens } from "@/app/gold/screens";
import { loansScreens } from "@/app/loans/screens";
import { mapScreens } from "@/app/map/screens";
import { marketsScreens } from "@/app/markets/screens";
import { menuScreens } from "@/app/menu/screens";
import { onboardingScreens } from "@/app/onboarding/screens";
import { participationScreens } from "@/app/participation/screens";
import { profileScreens } from "@/app/profile/screens";
import { qrScreens } from "@/app/qr/screens";
import { savedScreens } from "@/app/saved/screens";
import { savingScreens } from "@/app/saving/screens";
import { scheduledScreens } from "@/app/scheduled/screens";
import { searchScreens } from "@/app/search/screens";
import { supportScreens } from "@/app/support/screens";
import { transfersScreens } from "@/app/transfers/screens";
import { upcomingScreens } from "@/app/upcoming/screens";
import { zakatScreens } from "@/app/zakat/screens";

// The first screen of each access level is its initial route, so `authScreens` comes first.
export const screenDefinitions = [
  ...authScreens,
  ...accountsScreens,
  ...approvalsScreens,
  ...billsScreens,
  ...bulkScreens,
  ...calculatorsScreens,
  ...cardsScreens,
  ...companyScreens,
  ...financingScreens,
  ...goldScreens,
  ...loansScreens,
  ...mapScreens,
  ...marketsScreens,
  ...menuScreens,
  ...onboardingScreens,
  ...participationScreens,
  ...profileScreens,
  ...qrScreens,
  ...savedScreens,
  ...savingScreens,
  ...scheduledScreens,
  ...searchScreens,
  ...supportScreens,
  ...transfersScreens,
  ...upcomingScreens,
  ...zakatScreens,
];
