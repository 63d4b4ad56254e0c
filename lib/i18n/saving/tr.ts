export const tr = {
  title: "Düzenli birikim",
  hint: "Her hafta ya da her ay altın ve döviz alın",
  create: "Yeni birikim",
  created: "Birikiminiz başladı",
  createdMessage: "Her alımdan sonra size bildirim göndereceğiz.",
  next: "Sıradaki {{date}}",
  lists: {
    active: {
      label: "Aktif",
      emptyTitle: "Henüz birikim talimatınız yok",
      emptyMessage:
        "Tutarı ve hedefinizi seçin; altını ya da dövizi günü gelince sizin için alalım.",
    },
    ended: {
      label: "Sona eren",
      emptyTitle: "Sona eren birikim yok",
      emptyMessage: "Hedefine ulaşan ve iptal edilen birikimler burada görünür.",
    },
  },
  assets: {
    XAU: "Altın",
    XAG: "Gümüş",
    USD: "Dolar",
    EUR: "Avro",
  },
  frequencies: {
    weekly: "Her hafta",
    monthly: "Her ay",
  },
  statuses: {
    active: "Aktif",
    completed: "Hedefe ulaşıldı",
    cancelled: "İptal edildi",
  },
  terms: {
    amount: "Her alımın tutarı",
    quantity: "Her alımın miktarı",
    maxPrice: "En yüksek fiyat",
    name: "Birikimin adı",
    goal: "Hedef",
    startDate: "İlk alım",
    nextDate: "Sıradaki alım",
    source: "Ödeme hesabı",
    target: "Birikim hesabı",
  },
  form: {
    bases: {
      amount: "TL tutarıyla",
      quantity: "Miktarla",
    },
    hints: {
      amount: "Vergi dahildir; bundan fazlası çekilmez.",
      quantity: "TL karşılığı o günkü fiyata göre değişir.",
      maxPrice: "Şu anki fiyat {{price}}. Sınırınız aşılırsa o alım atlanır.",
      goal: "Hedefe ulaşınca alımlar durur.",
      shortMonths: "Bu günün olmadığı aylarda ayın son günü alınır.",
    },
    namePlaceholder: "Örneğin umre, düğün",
    noSourceTitle: "Ödeme yapabileceğiniz TL hesabı yok",
    noSourceMessage: "Şirket yöneticinizden bir TL hesabında işlem yetkisi isteyin.",
  },
  review: {
    title: "Birikim özeti",
    confirm: "Birikimi başlat",
    terms:
      "Bugünden fiyat sabitlenmez. Her alım, gününün sabahında o anki fiyatla yapılır; bakiye yetmezse yapılmaz ve size bildirilir.",
  },
  plan: {
    title: "Bugünkü fiyatla bir alım",
    price: "Fiyat",
    quantity: "Alınacak",
    tax: "Vergi",
    total: "Ödenecek",
    goalDate: "Hedefe tahmini varış",
  },
  progress: {
    saved: "Bu talimatla biriken",
    nothingYet: "Henüz alım yapılmadı",
    goal: "Hedef {{goal}}",
    averageCost: "Ortalama maliyet",
    cost: "Toplam ödenen",
    value: "Bugünkü değeri",
  },
  notices: {
    aboveMaxPrice:
      "Fiyat şu an belirlediğiniz en yüksek fiyatın üzerinde. Alım günü de böyle olursa o alım atlanır.",
    needsApproval:
      "Bu tutar limitinizin üzerinde. Her alım, gününde onaya gider ve onaylayanın kabul ettiği fiyatla yapılır.",
    waitingForRate:
      "Güncel fiyat bekleniyor. Fiyat üç gün içinde gelirse alım kendiliğinden yapılır.",
    completed: "Hedefinize ulaştınız. Yeni alım yapılmayacak.",
    cancelled: "Bu talimat iptal edildi. Yeni alım yapılmayacak.",
  },
  runs: {
    title: "Alımlar",
    price: "Fiyat {{price}}",
    pending: "Onay bekliyor",
    notApproved: "Alınmadı: onaylanmadı",
    skipped: "Atlandı",
    failed: "Alınamadı",
    price_above_maximum: "Atlandı: fiyat sınırınızın üzerindeydi",
    run_overdue: "Atlandı: üç günden fazla gecikti",
    insufficient_funds: "Alınamadı: bakiye yetersiz",
    trade_too_small: "Alınamadı: tutar en küçük miktara yetmedi",
    forbidden: "Alınamadı: yetki yok",
    no_eligible_approver: "Alınamadı: onaylayacak kullanıcı yok",
  },
  edit: {
    title: "Birikimi düzenle",
    save: "Kaydet",
    done: "Birikim güncellendi.",
  },
  skip: {
    action: "Sıradakini atla",
    title: "Bu alım atlansın mı?",
    message: "{{date}} tarihli alım yapılmayacak. Sonrakiler devam eder.",
    confirm: "Evet, atla",
    done: "Sıradaki alım atlandı.",
  },
  cancel: {
    action: "Talimatı iptal et",
    title: "Talimat iptal edilsin mi?",
    message: "{{date}} tarihinde ve sonrasında alım yapılmayacak. Birikiminiz hesabınızda kalır.",
    confirm: "Evet, iptal et",
    done: "Talimat iptal edildi.",
  },
  errors: {
    saving_date_invalid: "İlk alım yarından itibaren bir yıl içinde olmalı.",
    saving_goal_reached: "Hedef, şimdiye kadar biriken miktardan büyük olmalı.",
    saving_order_changed: "Bu talimat değişti. Güncel durumunu kontrol edin.",
    too_many_saving_orders: "Aktif birikim sınırına ulaştınız. Önce birini iptal edin.",
  },
};
