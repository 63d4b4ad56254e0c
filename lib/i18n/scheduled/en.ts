import type { tr } from "./tr";

export const en: typeof tr = {
  title: "Scheduled transfers",
  create: "New schedule",
  lists: {
    active: {
      label: "Active",
      emptyTitle: "Nothing is scheduled",
      emptyMessage: "Set up payments such as rent once, and we will send them on the day.",
    },
    ended: {
      label: "Ended",
      emptyTitle: "No ended schedules",
      emptyMessage: "Completed and cancelled schedules appear here.",
    },
  },
  form: {
    timing: "When to send",
    endDate: "End date",
    shortMonths: "In a month without this day, it is sent on the last day.",
  },
  timings: {
    now: "Now",
    once: "On a later date",
    weekly: "Every week",
    monthly: "Every month",
  },
  frequencies: {
    once: "One-off",
    weekly: "Weekly",
    monthly: "Monthly",
  },
  endings: {
    never: "Until cancelled",
    onDate: "On a set date",
  },
  statuses: {
    draft: "Draft",
    active: "Active",
    completed: "Ended",
    cancelled: "Cancelled",
  },
  details: {
    frequency: "Frequency",
    date: "Send on",
    startDate: "First transfer",
    ending: "Ends",
    fee: "Estimated fee",
  },
  review: {
    title: "Review schedule",
    terms:
      "One confirmation covers every transfer. The amount and fee must be in your account on the morning it is due; we will notify you if we cannot send it.",
    needsApproval:
      "This amount is above your limit. Each transfer will wait for approval on its day.",
    waitsForBusinessDay:
      "The amount is above the FAST limit of {{fastLimit}}, so it goes by EFT. A transfer due on a weekend or holiday waits for the next business day.",
  },
  detail: {
    title: "Scheduled transfer",
    created: "Transfer scheduled",
    upcoming: "Coming up",
    next: "Next",
    past: "History",
    skipped: "Skipped",
    changed: "Schedule updated",
    overdue: "Skipped: over three days late",
  },
  failures: {
    insufficient_funds: "Not sent: insufficient funds",
    daily_transfer_limit_exceeded: "Not sent: above the daily limit",
    recipient_not_found: "Not sent: the recipient's account is closed",
    account_closed: "Not sent: the account is closed",
    forbidden: "Not sent: no permission",
    no_eligible_approver: "Not sent: nobody could approve it",
    other: "Not sent",
    easy_address_not_found: "Not sent: the Kolay Adres is not registered",
    easy_address_holder_changed: "Not sent: the Kolay Adres has a new holder",
  },
  skip: {
    action: "Skip next",
    title: "Skip this transfer?",
    message: "The transfer due on {{date}} will not be sent. Later ones go ahead.",
    confirm: "Yes, skip it",
    done: "Next transfer skipped.",
  },
  cancel: {
    action: "Cancel schedule",
    title: "Cancel this schedule?",
    message: "Nothing will be sent on {{date}} or after it.",
    confirm: "Yes, cancel it",
    done: "Schedule cancelled.",
    queued:
      "The EFT of {{date}} is queued and will still be sent. To stop it, open it under History and cancel it.",
    pending_approval:
      "The transfer of {{date}} awaits approval and will be sent if approved. To stop it, open it under History and cancel it.",
  },
  change: {
    title: "Change amount",
    newAmount: "New amount",
    same: "This is already the amount.",
    effect: "The new amount applies from the transfer on {{date}}.",
  },
  address: {
    stopped: "Stopped",
    removed:
      "This Kolay Adres is no longer registered. Nothing is sent until it is registered again. You can ask for the recipient's IBAN and set up a new schedule.",
    holderChanged:
      "This Kolay Adres now leads to another account, held by {{name}}. Nothing is sent until you confirm. If that is not your recipient, cancel the schedule.",
    accept: "Pay this recipient from now on",
  },
  errors: {
    schedule_date_invalid:
      "The first transfer must be within a year from tomorrow, and the end date must come after it.",
    schedule_changed: "This schedule has changed. Check its current status.",
    too_many_schedules: "You have reached the limit of active schedules. Cancel one first.",
  },
};
