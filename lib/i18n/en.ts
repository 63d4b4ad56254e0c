import { en as accounts } from "./accounts/en";
import { en as approvals } from "./approvals/en";
import { en as auth } from "./auth/en";
import { en as bills } from "./bills/en";
import { en as bulk } from "./bulk/en";
import { en as calculators } from "./calculators/en";
import { en as cards } from "./cards/en";
import { en as common } from "./common/en";
import { en as company } from "./company/en";
import { en as financing } from "./financing/en";
import { en as gold } from "./gold/en";
import { en as loans } from "./loans/en";
import { en as map } from "./map/en";
import { en as markets } from "./markets/en";
import { en as onboarding } from "./onboarding/en";
import { en as participation } from "./participation/en";
import { en as profile } from "./profile/en";
import { en as qr } from "./qr/en";
import { en as saved } from "./saved/en";
import { en as saving } from "./saving/en";
import { en as scheduled } from "./scheduled/en";
import { en as search } from "./search/en";
import { en as support } from "./support/en";
import { en as transfers } from "./transfers/en";
import { en as upcoming } from "./upcoming/en";
import { en as zakat } from "./zakat/en";

export const en = {
  accounts,
  approvals,
  auth,
  bills,
  bulk,
  calculators,
  cards,
  common,
  company,
  financing,
  gold,
  loans,
  map,
  markets,
  onboarding,
  participation,
  profile,
  qr,
  saved,
  saving,
  scheduled,
  search,
  support,
  transfers,
  upcoming,
  zakat,
};
