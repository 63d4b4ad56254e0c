import { useLoans } from "@/lib/loans/queries";
import { type ActionId, canOpenAction } from "@/lib/menu/actions";
import { useUser } from "@/lib/session/store";
import { KIND_TILES } from "@/lib/tiles";
import type { Tone } from "@/styles/theme";

interface Section {
  title: "company" | "payments" | "banking" | "saving" | "financingSection" | "tools";
  /** The tone of the entries that have none of their own. */
  tone: Tone;
  actionIds: ActionId[];
}

const SECTIONS: Section[] = [
  {
    title: "company",
    tone: "purple",
    actionIds: ["bulk", "companyUsers", "signingRules", "activityLog"],
  },
  {
    title: "payments",
    tone: "primary",
    actionIds: [
      "bills",
      "topUp",
      "upcoming",
      "scheduled",
      "qr",
      "saved",
      "history",
      "easyAddress",
      "limit",
    ],
  },
  {
    title: "banking",
    tone: "indigo",
    actionIds: ["accounts", "activity", "cards", "openAccount", "newCard"],
  },
  { title: "saving", tone: "warning", actionIds: ["saving", "gold", "rates"] },
  {
    title: "financingSection",
    tone: KIND_TILES.financing.tone,
    actionIds: ["loans", "applications", "financing"],
  },
  { title: "tools", tone: "info", actionIds: ["calculators", "zakat", "donate", "map", "help"] },
];

/** Returns the menu's sections with only the entries that the user can use. */
export function useMenuSections(): Section[] {
  const user = useUser();
  const loans = useLoans();
  // After a failed load the entry stays listed, because the user may have loans.
  const showsLoans = Boolean(loans.data?.length || loans.error) || user?.kind === "corporate";
  const isListed = (id: ActionId) => canOpenAction(user, id) && (id !== "loans" || showsLoans);
  return SECTIONS.map((section) => ({
    ...section,
    actionIds: section.actionIds.filter(isListed),
  })).filter(({ actionIds }) => actionIds.length > 0);
}
