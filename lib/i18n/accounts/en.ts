import type { tr } from "./tr";

export const en: typeof tr = {
  home: {
    greeting: "Hello",
    send: "Send",
    qr: "QR",
    trade: "Buy / Sell",
    openAccount: "Open",
    accounts: "My accounts",
  },
  errors: {},
};
