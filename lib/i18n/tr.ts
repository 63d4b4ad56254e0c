import { tr as accounts } from "./accounts/tr";
import { tr as approvals } from "./approvals/tr";
import { tr as auth } from "./auth/tr";
import { tr as bills } from "./bills/tr";
import { tr as bulk } from "./bulk/tr";
import { tr as calculators } from "./calculators/tr";
import { tr as cards } from "./cards/tr";
import { tr as common } from "./common/tr";
import { tr as company } from "./company/tr";
import { tr as financing } from "./financing/tr";
import { tr as gold } from "./gold/tr";
import { tr as loans } from "./loans/tr";
import { tr as map } from "./map/tr";
import { tr as markets } from "./markets/tr";
import { tr as onboarding } from "./onboarding/tr";
import { tr as participation } from "./participation/tr";
import { tr as profile } from "./profile/tr";
import { tr as qr } from "./qr/tr";
import { tr as saved } from "./saved/tr";
import { tr as saving } from "./saving/tr";
import { tr as scheduled } from "./scheduled/tr";
import { tr as search } from "./search/tr";
import { tr as support } from "./support/tr";
import { tr as transfers } from "./transfers/tr";
import { tr as upcoming } from "./upcoming/tr";
import { tr as zakat } from "./zakat/tr";

export const tr = {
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
