import type { ParseKeys } from "i18next";

import type { User } from "@/lib/api/types";
import type { IconName } from "@/lib/icons";
import type { Destination } from "@/lib/navigation";
import { type Capability, hasCapability } from "@/lib/policies/capabilities";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";
import type { Tone } from "@/styles/theme";

interface Action {
  destination: Destination;
  icon: IconName;
  /** Set for an action that belongs to a kind of movement. */
  tone?: Tone;
  label: ParseKeys;
  capability?: Capability;
  userKind?: User["kind"];
}

/** The actions that the Menu lists and search matches. Their synonyms are in `search.keywords`. */
export const ACTIONS = {
  send: {
    destination: { name: "TransferForm", params: undefined },
    ...FEATURE_TILES.transfer,
    label: "transfers.form.title",
    capability: "pay",
  },
  bills: {
    destination: { name: "Bills", params: undefined },
    ...KIND_TILES.bill_payment,
    label: "bills.title",
  },
  payBill: {
    destination: { name: "Billers", params: { kind: "bill" } },
    icon: "flash-outline",
    tone: KIND_TILES.bill_payment.tone,
    label: "bills.actions.bill",
    capability: "pay",
  },
  topUp: {
    destination: { name: "Billers", params: { kind: "top_up" } },
    icon: "phone-portrait-outline",
    tone: KIND_TILES.bill_payment.tone,
    label: "bills.actions.top_up",
    capability: "pay",
  },
  donate: {
    destination: { name: "Billers", params: { kind: "donation" } },
    ...KIND_TILES.donation,
    label: "bills.actions.donation",
    capability: "pay",
  },
  accounts: {
    destination: { name: "Accounts", params: undefined },
    icon: "wallet-outline",
    label: "common.menu.accounts",
  },
  iban: {
    destination: { name: "Accounts", params: undefined },
    icon: "copy-outline",
    label: "search.labels.iban",
  },
  statement: {
    destination: { name: "Accounts", params: undefined },
    icon: "document-text-outline",
    label: "search.labels.statement",
  },
  openAccount: {
    destination: { name: "OpenAccount", params: undefined },
    icon: "add-circle-outline",
    label: "accounts.open.title",
    capability: "manage_accounts",
  },
  activity: {
    destination: { name: "RecentActivity", params: undefined },
    icon: "list-outline",
    label: "search.activity.title",
  },
  cards: {
    destination: { name: "Cards", params: undefined },
    ...KIND_TILES.card_payment,
    label: "common.menu.cards",
  },
  newCard: {
    destination: { name: "NewCard", params: undefined },
    icon: "add-circle-outline",
    tone: KIND_TILES.card_payment.tone,
    label: "cards.new.title",
    capability: "manage_cards",
  },
  upcoming: {
    destination: { name: "UpcomingPayments", params: undefined },
    icon: "alarm-outline",
    label: "upcoming.title",
  },
  scheduled: {
    destination: { name: "ScheduledTransfers", params: undefined },
    ...FEATURE_TILES.scheduled_transfer,
    label: "common.menu.scheduled",
  },
  saved: {
    destination: { name: "SavedTransactions", params: undefined },
    icon: "bookmark-outline",
    label: "common.menu.saved",
    capability: "pay",
  },
  recipients: {
    destination: { name: "Recipients", params: undefined },
    icon: "people-outline",
    label: "transfers.hub.links.recipients.title",
    capability: "pay",
  },
  history: {
    destination: { name: "TransferHistory", params: undefined },
    icon: "time-outline",
    tone: KIND_TILES.transfer_out.tone,
    label: "common.menu.history",
  },
  qr: {
    destination: { name: "QrScan", params: undefined },
    ...KIND_TILES.qr_payment,
    label: "common.menu.qr",
    capability: "pay",
  },
  receive: {
    destination: { name: "ReceiveQr", params: undefined },
    icon: "download-outline",
    tone: KIND_TILES.transfer_in.tone,
    label: "transfers.hub.links.receive.title",
    capability: "pay",
  },
  easyAddress: {
    destination: { name: "EasyAddress", params: undefined },
    icon: "at-outline",
    label: "transfers.easyAddress.title",
    userKind: "individual",
  },
  limit: {
    destination: { name: "TransferLimit", params: undefined },
    icon: "speedometer-outline",
    label: "transfers.limit.title",
    userKind: "individual",
  },
  trade: {
    destination: { name: "Trade", params: undefined },
    ...KIND_TILES.fx_trade,
    label: "search.labels.trade",
    capability: "pay",
  },
  saving: {
    destination: { name: "SavingOrders", params: undefined },
    ...FEATURE_TILES.saving_order,
    label: "saving.title",
  },
  rates: {
    destination: { name: "Rates", params: undefined },
    ...FEATURE_TILES.rate,
    label: "markets.rates.title",
  },
  gold: {
    destination: { name: "GoldOrders", params: undefined },
    ...KIND_TILES.gold_order,
    label: "common.menu.gold",
  },
  loans: {
    destination: { name: "Loans", params: undefined },
    ...KIND_TILES.loan_repayment,
    label: "common.menu.loans",
  },
  applications: {
    destination: { name: "FinancingList", params: undefined },
    ...KIND_TILES.financing,
    label: "financing.list.title",
    capability: "apply_for_financing",
  },
  financing: {
    destination: { name: "FinancingForm", params: undefined },
    icon: "add-circle-outline",
    tone: KIND_TILES.financing.tone,
    label: "common.menu.financing",
    capability: "apply_for_financing",
  },
  approvals: {
    destination: { name: "Tabs", params: { screen: "ApprovalsTab" } },
    icon: "checkmark-done-outline",
    label: "common.tabs.approvals",
    capability: "approve",
  },
  bulk: {
    destination: { name: "BulkPayments", params: undefined },
    ...FEATURE_TILES.bulk_payment,
    label: "common.menu.bulk",
    userKind: "corporate",
  },
  companyUsers: {
    destination: { name: "CompanyUsers", params: undefined },
    icon: "people-outline",
    label: "common.menu.companyUsers",
    capability: "manage_users",
  },
  signingRules: {
    destination: { name: "SigningRules", params: undefined },
    icon: "create-outline",
    label: "company.rules.title",
    capability: "manage_users",
  },
  activityLog: {
    destination: { name: "ActivityLog", params: undefined },
    icon: "list-outline",
    label: "common.menu.activity",
    capability: "manage_users",
  },
  calculators: {
    destination: { name: "Calculators", params: undefined },
    icon: "calculator-outline",
    label: "common.menu.calculators",
  },
  zakat: {
    destination: { name: "Zakat", params: undefined },
    icon: "moon-outline",
    label: "common.menu.zakat",
    userKind: "individual",
  },
  map: {
    destination: { name: "Map", params: undefined },
    icon: "location-outline",
    label: "common.menu.map",
  },
  help: {
    destination: { name: "Help", params: undefined },
    icon: "help-circle-outline",
    label: "support.help.title",
  },
  fraud: {
    destination: { name: "FraudHelp", params: undefined },
    icon: "shield-outline",
    label: "support.fraud.title",
  },
  profile: {
    destination: { name: "Profile", params: undefined },
    icon: "person-outline",
    label: "common.menu.profile",
  },
  notifications: {
    destination: { name: "Notifications", params: undefined },
    icon: "notifications-outline",
    label: "common.menu.notifications",
  },
  password: {
    destination: { name: "PasswordChange", params: undefined },
    icon: "key-outline",
    label: "auth.change.title",
  },
  phone: {
    destination: { name: "PhoneChange", params: undefined },
    icon: "call-outline",
    label: "profile.phoneChange.title",
    userKind: "individual",
  },
  contact: {
    destination: { name: "ContactDetails", params: undefined },
    icon: "home-outline",
    label: "profile.contact.title",
    capability: "manage_accounts",
  },
  activePhone: {
    destination: { name: "ActivePhone", params: undefined },
    icon: "phone-portrait-outline",
    label: "profile.device.title",
  },
  signIns: {
    destination: { name: "SignInHistory", params: undefined },
    icon: "log-in-outline",
    label: "profile.signIns.title",
  },
} satisfies Record<string, Action>;

export type ActionId = keyof typeof ACTIONS;

/** Returns the tile of action `id`, with `defaultTone` if the action has no `tone`. */
export function getActionTile(id: ActionId, defaultTone?: Tone) {
  const { icon, tone = defaultTone }: Action = ACTIONS[id];
  return { icon, tone };
}

export function canOpenAction(user: User | undefined, id: ActionId): boolean {
  const { capability, userKind }: Action = ACTIONS[id];
  return (!capability || hasCapability(user, capability)) && (!userKind || userKind === user?.kind);
}
