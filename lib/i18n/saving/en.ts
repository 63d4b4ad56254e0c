import type { tr } from "./tr";

export const en: typeof tr = {
  title: "Regular saving",
  hint: "Buy gold or currency every week or month",
  create: "New saving order",
  created: "Your saving has started",
  createdMessage: "We will notify you after each purchase.",
  next: "Next {{date}}",
  lists: {
    active: {
      label: "Active",
      emptyTitle: "No saving orders yet",
      emptyMessage: "Choose an amount and a goal, and we will buy the gold or currency on the day.",
    },
    ended: {
      label: "Ended",
      emptyTitle: "No ended orders",
      emptyMessage: "Orders that reached their goal or were cancelled appear here.",
    },
  },
  assets: {
    XAU: "Gold",
    XAG: "Silver",
    USD: "Dollar",
    EUR: "Euro",
  },
  frequencies: {
    weekly: "Every week",
    monthly: "Every month",
  },
  statuses: {
    active: "Active",
    completed: "Goal reached",
    cancelled: "Cancelled",
  },
  terms: {
    amount: "Amount of each purchase",
    quantity: "Quantity of each purchase",
    maxPrice: "Highest price",
    name: "Name",
    goal: "Goal",
    startDate: "First purchase",
    nextDate: "Next purchase",
    source: "Paid from",
    target: "Saved in",
  },
  form: {
    bases: {
      amount: "By amount",
      quantity: "By quantity",
    },
    hints: {
      amount: "Tax is included; we never take more.",
      quantity: "The cost in lira follows that day's price.",
      maxPrice:
        "The latest price is {{price}}. We skip a purchase if the price is above your limit.",
      goal: "Purchases stop when you reach it.",
      shortMonths: "In a month without this day, we buy on the last day.",
    },
    namePlaceholder: "Such as umrah or wedding",
    noSourceTitle: "No lira account to pay from",
    noSourceMessage: "Ask your company's admin for permission to pay from a lira account.",
  },
  review: {
    title: "Review order",
    confirm: "Start saving",
    terms:
      "No price is fixed today. Each purchase is made on the morning it is due, at the price at that time. If your balance is too low, we skip it and notify you.",
  },
  plan: {
    title: "One purchase at the latest price",
    price: "Price",
    quantity: "You get",
    tax: "Tax",
    total: "You pay",
    goalDate: "Goal reached around",
  },
  progress: {
    saved: "Saved by this order",
    nothingYet: "Nothing bought yet",
    goal: "Goal {{goal}}",
    averageCost: "Average cost",
    cost: "Total paid",
    value: "Value at the latest price",
  },
  notices: {
    aboveMaxPrice:
      "The latest price is above your highest price. If it still is on the day, that purchase is skipped.",
    needsApproval:
      "This is above your limit. Each purchase waits for approval on its day, and is made at the price that the approver accepts.",
    waitingForRate:
      "Waiting for a current price. The purchase is made as soon as one arrives within three days.",
    completed: "You reached your goal. Nothing more will be bought.",
    cancelled: "This order was cancelled. Nothing more will be bought.",
  },
  runs: {
    title: "Purchases",
    price: "At {{price}}",
    pending: "Awaiting approval",
    notApproved: "Not bought: not approved",
    reversed: "Reversed by the bank",
    skipped: "Skipped",
    failed: "Not bought",
    price_above_maximum: "Skipped: above your highest price",
    run_overdue: "Skipped: over three days late",
    insufficient_funds: "Not bought: not enough money",
    trade_too_small: "Not bought: the amount was too small",
    forbidden: "Not bought: no permission",
    no_eligible_approver: "Not bought: nobody could approve it",
  },
  edit: {
    title: "Edit order",
    save: "Save",
    done: "Order updated.",
  },
  skip: {
    action: "Skip next",
    title: "Skip this purchase?",
    message: "Nothing will be bought on {{date}}. Later purchases go ahead.",
    confirm: "Yes, skip it",
    done: "Next purchase skipped.",
  },
  cancel: {
    action: "Cancel order",
    title: "Cancel this order?",
    message:
      "Nothing will be bought on {{date}} or after it. What you have saved stays in your account.",
    confirm: "Yes, cancel it",
    done: "Order cancelled.",
  },
  errors: {
    saving_date_invalid: "The first purchase must be within a year from tomorrow.",
    saving_goal_reached: "The goal must be more than you have already saved.",
    saving_order_changed: "This order has changed. Check its current status.",
    too_many_saving_orders: "You have reached the limit of active saving orders. Cancel one first.",
  },
};
