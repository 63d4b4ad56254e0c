import type { tr } from "./tr";

export const en: typeof tr = {
  title: "Participation account",
  description:
    "Your savings are invested in an interest-free pool, and you share its profit and loss.",
  disclaimer: "Estimated from the pool's past return. Neither profit nor principal is guaranteed.",
  oneMonth: "1 month",
  months: "{{monthCount}} months",
  shortMonths: "{{monthCount}} mo",
  term: "Term",
  maturityDate: "Matures on",
  daysLeft: "{{dayCount}} days left",
  oneDayLeft: "1 day left",
  maturesToday: "Matures today",
  sharingRatio: "Sharing ratio",
  sharingRatioValue: "{{customer}} you · {{bank}} bank",
  principal: "Principal",
  withholding: "Withholding tax ({{rate}})",
  form: {
    source: "Account to pay from",
    amount: "Opening amount",
    minimum: "At least {{minimum}}",
    noSourceTitle: "You have no current account in this currency",
    noSourceMessage: "A participation account is funded from a current account in its currency.",
    openCurrent: "Open a current account first",
  },
  estimate: {
    annualRate: "Past return (annual, gross)",
    grossProfit: "Estimated gross profit",
    netProfit: "Estimated net profit",
  },
  review: {
    source: "Paid from",
    renewal:
      "At maturity the net profit is added and the term renews, unless you choose otherwise on the account. If you withdraw earlier, you earn no profit.",
  },
  result: {
    withdrawnTitle: "Withdrawal complete",
    withdrawnMessage: "Your participation account is closed.",
  },
  detail: {
    profitSoFar: "Net profit so far",
    lossSoFar: "Loss so far",
    notFinal: "Final only at maturity, and not guaranteed.",
    unitValue: "Pool unit value",
    chart: "Chart of the pool's unit value",
    activity: "Activity",
    breakdown: "Breakdown",
    withdraw: "Withdraw",
    payouts: "Past terms",
    noPayoutsTitle: "Your first term is under way",
    noPayoutsMessage: "Your profit share and its breakdown will appear here on {{date}}.",
    profit: "Net profit share",
    loss: "Share of loss",
    withdrawn: "Withdrawn early",
  },
  instruction: {
    label: "At maturity",
    saved: "Your instruction is saved. You can change it until maturity.",
    titles: {
      renew_all: "Renew all",
      pay_out_profit: "Pay out the profit",
      close: "Close the account",
    },
    effects: {
      renew_all: "The principal and the net profit start a new term.",
      pay_out_profit:
        "The net profit goes to your current account, and the principal starts a new term.",
      close: "The principal and the net profit go to your current account.",
    },
  },
  breakdown: {
    title: "How it is calculated",
    explanation:
      "Your principal buys units in the pool. Your share is units × unit value. The sharing ratio is already in the unit value, so it is not applied again.",
    forfeited: "No profit was paid, because the money was withdrawn early.",
    unitValueOn: "Unit value ({{date}})",
    units: "Units",
    claim: "Value of your units",
    grossProfit: "Gross profit share",
  },
  withdrawal: {
    title: "Withdraw early",
    payout: "You will receive",
    forfeitedProfit: "Net profit you give up",
    loss: "Your share of the loss",
    forfeitWarning:
      "If you withdraw before maturity, you give up the {{amount}} of profit earned so far.",
    lossWarning: "The pool is at a loss. Withdrawing now takes {{amount}} from your principal.",
    noCost: "Withdrawing today costs you nothing.",
    closingNotice: "The whole balance is paid out and the participation account closes.",
    target: "Account to pay into",
    noTargetMessage: "Open a current account in the same currency to withdraw your money.",
    confirm: "Withdraw and close",
  },
  errors: {
    account_receives_maturity_payout:
      "A participation account pays into this account at maturity. Change its instruction first.",
    participation_below_minimum: "A participation account needs at least {{minimum}}.",
    participation_withdrawal_account_invalid: "Choose an open current account in this currency.",
    participation_status_conflict: "This transaction has already been completed.",
    participation_draft_expired: "The time to confirm ran out. Go back and try again.",
    participation_withdrawal_changed: "The amount has changed. Check it and confirm again.",
    participation_maturity_pending:
      "Your term has ended and its profit is being calculated. Try again shortly.",
    unit_value_unavailable: "Today's pool unit value is not published yet. Try again shortly.",
  },
};
