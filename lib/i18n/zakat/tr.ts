export const tr = {
  estimate: "Tahmini zekât",
  aboveNisab: "Nisaba ulaşıyor",
  belowNisab: "Nisabın altında",
  belowNisabHint:
    "Net varlığınız nisaba ulaşmıyor. Kervan dışında varlığınız varsa aşağıya ekleyin.",
  metYearAgo:
    "Bir kamerî yıl önce ({{date}}) Kervan'daki varlığınız {{assets}}, nisap {{nisab}} idi; o gün de nisaba ulaşıyordunuz.",
  notMetYearAgo:
    "Bir kamerî yıl önce ({{date}}) Kervan'daki varlığınız {{assets}}, nisap {{nisab}} idi. O tarihte başka varlığınız yoksa yıl şartı henüz dolmamış olabilir.",
  noHistory: "Bir kamerî yıl önceki kurlar elimizde olmadığı için yıl şartını kontrol edemedik.",
  breakdown: "Hesaplama",
  outsideAssets: "Kervan dışındaki varlıklar",
  cardDebt: "Kart borcu",
  financingDebt: "Bir yıl içindeki taksitler",
  netAssets: "Net varlık",
  nisab: "Nisap · {{grams}} altın",
  share: "Zekât · {{rate}}",
  disclaimer:
    "Bu tutar, {{time}} tarihli banka alış kurlarıyla yapılmış bir tahmindir. Kendi durumunuz için bir uzmana danışabilirsiniz.",
  outsideTitle: "Diğer varlık ve borçlarınız",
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
