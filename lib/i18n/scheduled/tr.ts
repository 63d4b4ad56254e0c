export const tr = {
  title: "Transfer talimatları",
  create: "Yeni talimat",
  lists: {
    active: {
      label: "Aktif",
      emptyTitle: "Aktif talimatınız yok",
      emptyMessage:
        "Kira ve aidat gibi ödemeler için bir kez talimat verin, günü gelince biz gönderelim.",
    },
    ended: {
      label: "Sona eren",
      emptyTitle: "Sona eren talimat yok",
      emptyMessage: "Tamamlanan ve iptal edilen talimatlar burada listelenir.",
    },
  },
  form: {
    timing: "Gönderim zamanı",
    endDate: "Bitiş tarihi",
    shortMonths: "Seçtiğiniz günün olmadığı aylarda ayın son günü gönderilir.",
  },
  timings: {
    now: "Şimdi",
    once: "İleri bir tarihte",
    weekly: "Her hafta",
    monthly: "Her ay",
  },
  frequencies: {
    once: "Tek seferlik",
    weekly: "Her hafta",
    monthly: "Her ay",
  },
  endings: {
    never: "İptal edilene kadar",
    onDate: "Belirli bir tarihte",
  },
  statuses: {
    draft: "Taslak",
    active: "Aktif",
    completed: "Sona erdi",
    cancelled: "İptal edildi",
  },
  details: {
    frequency: "Sıklık",
    date: "Gönderim tarihi",
    startDate: "İlk gönderim",
    ending: "Bitiş",
    fee: "Tahmini işlem ücreti",
  },
  review: {
    title: "Talimatı onaylayın",
    terms:
      "Sonraki gönderimler için yeniden onay istenmez. Tutar ve işlem ücreti gönderim sabahı hesabınızda olmalıdır; gönderemezsek size bildiririz.",
    needsApproval: "Bu tutar limitinizin üzerinde. Her transfer, günü geldiğinde onaya sunulacak.",
    waitsForBusinessDay:
      "Tutar {{fastLimit}} FAST sınırını aştığı için EFT ile gönderilir. Hafta sonuna veya tatile denk gelen gönderim, sonraki iş gününü bekler.",
  },
  detail: {
    title: "Transfer talimatı",
    created: "Talimatınız alındı",
    upcoming: "Gelecek gönderimler",
    next: "Sıradaki",
    past: "Geçmiş",
    skipped: "Atlandı",
    changed: "Talimatınız güncellendi",
    overdue: "Atlandı: üç günden fazla gecikti",
  },
  failures: {
    insufficient_funds: "Gönderilemedi: bakiye yetersiz",
    daily_transfer_limit_exceeded: "Gönderilemedi: günlük limit yetersiz",
    recipient_not_found: "Gönderilemedi: alıcı hesap kapalı",
    account_closed: "Gönderilemedi: hesap kapalı",
    forbidden: "Gönderilemedi: işlem yetkisi yok",
    no_eligible_approver: "Gönderilemedi: onaylayacak kullanıcı yok",
    other: "Gönderilemedi",
    easy_address_not_found: "Gönderilemedi: Kolay Adres tanımlı değil",
    easy_address_holder_changed: "Gönderilemedi: Kolay Adresin sahibi değişti",
  },
  skip: {
    action: "Sıradakini atla",
    title: "Bu gönderim atlansın mı?",
    message: "{{date}} tarihli transfer gönderilmez. Sonrakiler devam eder.",
    confirm: "Evet, atla",
    done: "Sıradaki gönderim atlandı.",
  },
  cancel: {
    action: "Talimatı iptal et",
    title: "Talimat iptal edilsin mi?",
    message: "{{date}} ve sonrasında bu talimatla transfer yapılmaz.",
    confirm: "Evet, iptal et",
    done: "Talimat iptal edildi.",
    queued:
      "{{date}} tarihli EFT sırada bekliyor ve yine de gönderilecek. Durdurmak için Geçmiş bölümünden açıp iptal edin.",
    pending_approval:
      "{{date}} tarihli transfer onay bekliyor ve onaylanırsa gönderilecek. Durdurmak için Geçmiş bölümünden açıp iptal edin.",
  },
  change: {
    title: "Tutarı değiştir",
    newAmount: "Yeni tutar",
    same: "Talimatın tutarı zaten bu.",
    effect: "Yeni tutar {{date}} tarihli gönderimden itibaren geçerli olur.",
  },
  address: {
    stopped: "Durduruldu",
    removed:
      "Bu Kolay Adres artık tanımlı değil. Yeniden tanımlanana kadar gönderim yapılmaz; alıcıdan IBAN isteyip yeni talimat verebilirsiniz.",
    holderChanged:
      "Bu Kolay Adres artık {{name}} adına başka bir hesaba bağlı. Siz onaylayana kadar gönderim yapılmaz. Alıcı bu kişi değilse talimatı iptal edin.",
    accept: "Bundan sonra bu alıcıya gönder",
  },
  errors: {
    schedule_date_invalid:
      "İlk gönderim yarından itibaren bir yıl içinde, bitiş tarihi de ilk gönderimden sonra olmalıdır.",
    schedule_changed: "Talimat değişmiş. Güncel durumunu kontrol edin.",
    too_many_schedules: "Aktif talimat sınırına ulaştınız. Önce birini iptal edin.",
  },
};
