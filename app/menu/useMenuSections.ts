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
        {
          route: "BulkPayments",
          icon: "documents-outline",
          label: "common.menu.bulk",
          isVisible: isCorporate,
        },
        {
          route: "CompanyUsers",
          icon: "people-outline",
          label: "common.menu.companyUsers",
          isVisible: isAllowed("manage_users"),
        },
        {
          route: "SigningRules",
          icon: "create-outline",
          label: "company.rules.title",
          isVisible: isAllowed("manage_users"),
        },
        {
          route: "ActivityLog",
          icon: "list-outline",
          label: "common.menu.activity",
          isVisible: isAllowed("manage_users"),
        },
      ],
    },
    {
      title: "banking",
      entries: [
        {
          route: "Accounts",
          icon: "wallet-outline",
          label: "common.menu.accounts",
          isVisible: true,
        },
        {
          route: "Cards",
          icon: "card-outline",
          label: "common.menu.cards",
          isVisible: isAllowed("approve"),
        },
        {
          route: "SavedTransactions",
          icon: "bookmark-outline",
          label: "common.menu.saved",
          isVisible: isAllowed("pay"),
        },
        {
          route: "TransferHistory",
          icon: "time-outline",
          label: "common.menu.history",
          isVisible: true,
        },
        {
          route: "ScheduledTransfers",
          icon: "calendar-outline",
          label: "common.menu.scheduled",
          isVisible: true,
        },
        {
          route: "EasyAddress",
          icon: "at-outline",
          label: "transfers.easyAddress.title",
          isVisible: !isCorporate,
        },
        {
          route: "TransferLimit",
          icon: "speedometer-outline",
          label: "transfers.limit.title",
          isVisible: !isCorporate,
        },
        {
          route: "QrScan",
          icon: "qr-code-outline",
          label: "common.menu.qr",
          isVisible: isAllowed("pay"),
        },
        { route: "GoldOrders", icon: "cube-outline", label: "common.menu.gold", isVisible: true },
        {
          route: "Loans",
          icon: "cash-outline",
          label: "common.menu.loans",
          isVisible: isCorporate || hasLoans,
        },
        {
          route: "FinancingList",
          icon: "document-text-outline",
          label: "financing.list.title",
          isVisible: isAllowed("apply_for_financing"),
        },
        {
          route: "FinancingForm",
          icon: "add-circle-outline",
          label: "common.menu.financing",
          isVisible: isAllowed("apply_for_financing"),
        },
      ],
    },
    {
      title: "tools",
      entries: [
        {
          route: "Calculators",
          icon: "calculator-outline",
          label: "common.menu.calculators",
          isVisible: true,
        },
        {
          route: "Zakat",
          icon: "moon-outline",
          label: "common.menu.zakat",
          isVisible: !isCorporate,
        },
        { route: "Map", icon: "location-outline", label: "common.menu.map", isVisible: true },
        {
          route: "Help",
          icon: "help-circle-outline",
          label: "support.help.title",
          isVisible: true,
        },
      ],
    },
  ] as const;

  return sections
    .map(({ title, entries }) => ({ title, entries: entries.filter((entry) => entry.isVisible) }))
    .filter(({ entries }) => entries.length > 0);
}
