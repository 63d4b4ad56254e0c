import type { tr } from "./tr";

export const en: typeof tr = {
  title: "Upcoming payments",
  kinds: {
    financing_installment: "Installment",
    card_statement: "Card statement",
    bill: "Bill",
    scheduled_transfer: "Transfer",
    payroll: "Bulk payment",
    saving_order: "Saving",
  },
  automatic: "Automatic",
  pay: "Pay",
  overdue: "Overdue",
  short: "{{amount}} short",
  shortfall: "Your balance will fall short on {{date}}. {{account}} needs {{amount}} more.",
  shortfallToday:
    "Your balance does not cover today's payments. {{account}} needs {{amount}} more.",
  moveMoney: "Transfer money",
  receiveMoney: "Add money",
  balanceOn: "Projected balance · {{date}}",
  assumption: "If every payment is made and no money comes in.",
  availableNow: "Today {{amount}}",
  chart: "Chart of the projected balance for the next 45 days",
  emptyTitle: "Nothing is due in 45 days",
  emptyMessage: "Scheduled transfers, bills, card statements and installments are listed here.",
  schedule: "Schedule a transfer",
  errors: {},
};
