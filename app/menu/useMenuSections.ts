import { useHasLoans } from "@/lib/loans/queries";
import { type Capability, hasCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";

/** Returns the menu's sections with only the entries that the user can use. */
export function useMenuSections() {
  const user = useUser();
  const isAllowed = (capability: Capability) => hasCapability(user, capability);
  const hasLoans = useHasLoans();
  const isCorporate = user?.kind === "corporate";

  const sections = [
    {
      title: "company",
      entries: [
        { route: "BulkPayments", icon: "documents-outline", label: "bulk", isVisible: isCorporate },
        {
          route: "CompanyUsers",
          icon: "people-outline",
          label: "companyUsers",
          isVisible: isAllowed("manage_users"),
        },
        {
          route: "ActivityLog",
          icon: "list-outline",
          label: "activity",
          isVisible: isAllowed("manage_users"),
        },
      ],
    },
    {
      title: "banking",
      entries: [
        { route: "Accounts", icon: "wallet-outline", label: "accounts", isVisible: true },
        { route: "Cards", icon: "card-outline", label: "cards", isVisible: isAllowed("approve") },
        {
          route: "SavedTransactions",
          icon: "bookmark-outline",
          label: "saved",
          isVisible: isAllowed("pay"),
        },
        { route: "TransferHistory", icon: "time-outline", label: "history", isVisible: true },
        {
          route: "ScheduledTransfers",
          icon: "repeat-outline",
          label: "scheduled",
          isVisible: true,
        },
        { route: "QrScan", icon: "qr-code-outline", label: "qr", isVisible: isAllowed("pay") },
        { route: "GoldOrders", icon: "cube-outline", label: "gold", isVisible: true },
        {
          route: "Loans",
          icon: "calendar-outline",
          label: "loans",
          isVisible: isCorporate || hasLoans,
        },
        {
          route: "FinancingList",
          icon: "document-text-outline",
          label: "financing",
          isVisible: isAllowed("apply_for_financing"),
        },
      ],
    },
    {
      title: "tools",
      entries: [
        { route: "Calculators", icon: "calculator-outline", label: "calculators", isVisible: true },
        { route: "Zakat", icon: "moon-outline", label: "zakat", isVisible: !isCorporate },
        { route: "Map", icon: "location-outline", label: "map", isVisible: true },
      ],
    },
  ] as const;

  return sections
    .map(({ title, entries }) => ({ title, entries: entries.filter((entry) => entry.isVisible) }))
    .filter(({ entries }) => entries.length > 0);
}
