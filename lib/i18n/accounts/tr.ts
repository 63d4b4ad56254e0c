export const tr = {
  home: {
    greeting: "Merhaba",
    send: "Gönder",
    qr: "Karekod",
    trade: "Al / Sat",
    openAccount: "Hesap aç",
    accounts: "Hesaplarım",
  },
  errors: {},
};
