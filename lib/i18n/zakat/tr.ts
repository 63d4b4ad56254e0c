export const tr = {
  estimate: "Tahmini zekât",
  aboveNisab: "Nisaba ulaşıyor",
  belowNisab: "Nisabın altında",
  metYearAgo:
    "Bir kamerî yıl önce ({{date}}) de Kervan'daki {{assets}} varlığınız, o günün nisabına ({{nisab}}) ulaşıyordu.",
  notMetYearAgo:
    "Bir kamerî yıl önce ({{date}}) Kervan'daki {{assets}} varlığınız, o günün nisabının ({{nisab}}) altındaydı. Başka varlığınız yoksa bir yıl henüz dolmamış olabilir.",
  noHistory: "Bir kamerî yıl önceki kurlar elimizde olmadığı için yıl şartını kontrol edemedik.",
  breakdown: "Hesaplama",
  outsideAssets: "Kervan dışındaki varlıklar",
  cardDebt: "Kart borcu",
  financingDebt: "Bir yıllık taksitler",
  netAssets: "Net varlık",
  nisab: "Nisap · {{grams}} altın",
  share: "Zekât · {{rate}}",
  disclaimer:
    "Bu tutar, bugünkü banka alış kurlarıyla yapılmış bir tahmindir. Kendi durumunuz için bir uzmana danışabilirsiniz.",
  outsideTitle: "Kervan dışındakiler",
  fields: {
    outsideMoney: "Nakit ve diğer bankalar",
    outsideGoldGrams: "Altın",
    outsideTradeAssets: "Ticari mal ve alacaklar",
    outsideDebts: "Diğer borçlar",
  },
  send: "Zekâtımı gönder",
  transferDescription: "Zekât",
  errors: {},
};
