import type { tr } from "./tr";

export const en: typeof tr = {
  title: "Saved transactions",
  save: "Save",
  saveTitle: "Save transaction",
  isSaved: "Saved",
  added: "Added to your saved transactions.",
  name: "Name",
  nameHint: "For example Rent, Dues or Mum",
  repayment: "Financing repayment · installments: {{number}}",
  editItem: "Edit {{name}}",
  editTitle: "Edit saved transaction",
  deleteTitle: "Delete this saved transaction?",
  deleteMessage:
    "“{{name}}” will be removed from your saved transactions. Past payments are not affected.",
  deleteConfirm: "Yes, delete it",
  deleted: "Saved transaction deleted.",
  emptyTitle: "No saved transactions",
  emptyMessage: "Save a frequent transfer from its receipt, then repeat it with one tap.",
  unavailable: {
    account_closed: {
      title: "Account closed",
      message:
        "The account that “{{name}}” uses has been closed. You can pay from another account and save it again.",
    },
    no_permission: {
      title: "No permission on this account",
      message:
        "You can no longer pay from the account that “{{name}}” uses. You can choose another account.",
    },
  },
  useAnotherAccount: "Use another account",
  errors: {
    saved_name_taken: "You already have a saved transaction with this name.",
    too_many_saved_transactions:
      "You have reached the limit of saved transactions. Delete one first.",
  },
};
