import type { tr } from "./tr";

export const en: typeof tr = {
  form: {
    title: "Send money",
    source: "From account",
    iban: "Recipient's IBAN",
    name: "Recipient's name",
    description: "Description",
    suggested: "Suggested",
    shortfall: "Not enough money. With the fee, you are {{amount}} short.",
    noAccountTitle: "You have no account to send from",
  },
  review: {
    title: "Review transfer",
    confirm: "Confirm and send code",
    needsApproval:
      "This amount is above your limit. The transfer will be sent once it is approved.",
    queued: "It is outside EFT hours. The transfer will be sent on {{date}}.",
  },
  details: {
    recipient: "Recipient",
    iban: "IBAN",
    bank: "Recipient's bank",
    sender: "Sender",
    senderIban: "Sender's IBAN",
    type: "Transfer type",
    description: "Description",
    valueDate: "Value date",
  },
  receipt: {
    title: "Receipt",
  },
  types: {
    havale: "Havale",
    eft: "EFT",
    fast: "FAST",
  },
  typeHints: {
    havale: "Between Kervan accounts, instantly",
    eft: "On business days, in working hours",
    fast: "24/7, within seconds",
  },
  statuses: {
    draft: "Draft",
    pending_approval: "Awaiting approval",
    queued: "Queued",
    sent: "Sent",
    rejected: "Rejected",
    failed: "Returned",
    cancelled: "Cancelled",
    expired: "Expired",
  },
  headlines: {
    draft: "Transfer not sent",
    pending_approval: "Transfer sent for approval",
    queued: "Transfer queued",
    sent: "Transfer sent",
    rejected: "Transfer rejected",
    failed: "Transfer returned",
    cancelled: "Transfer cancelled",
    expired: "Transfer expired",
  },
  errors: {
    recipient_not_found: "No account that can receive transfers has this IBAN.",
    same_account: "You cannot send to the same account.",
    currency_mismatch: "The recipient's account is in another currency.",
    interbank_requires_try: "Only Turkish lira can be sent to another bank.",
    transfer_type_unavailable: "This transfer type is not available for this recipient and amount.",
    draft_expired: "This transfer timed out. Please start it again.",
    draft_changed: "The fee or the date has changed. Please start the transfer again.",
    transfer_already_processed: "This transfer has already been processed.",
  },
};
