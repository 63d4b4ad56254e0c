export const tr = {
  "title": "Müşterimiz olun",
  "progress": "Adım {{number}} / {{total}}",
  "hours": "Her gün {{hours}}",
  "signIn": "Giriş yap",
  "startAgain": "Yeniden başvur",
  "startAnother": "Yeni başvuru başlat",
  "intro": {
    "title": "Şubeye gitmeden Kervanlı olun",
    "message": "Kısa bir görüntülü görüşmenin ardından cari hesabınız ve banka kartınız hazır.",
    "needs": "Neler gerekiyor?",
    "card": "T.C. kimlik kartınız",
    "cardHint": "18 yaşını doldurmuş olmalısınız",
    "phone": "Cep telefonunuz",
    "phoneHint": "Onay kodu ve geçici şifreniz SMS ile gelir",
    "call": "Görüşme için sessiz bir ortam",
    "resume": "Dilediğiniz an ara verebilir, kaldığınız yerden devam edebilirsiniz.",
    "start": "Başla"
  },
  "consent": {
    "title": "Kişisel verileriniz",
    "message": "Başlamadan önce neyi, neden işlediğimizi okuyun.",
    "data": "Neleri alıyoruz?",
    "dataText": "Kimlik kartınızın fotoğrafları, kimlik bilgileriniz ve telefon numaranız. Görüşmede temsilcimiz sizi görür ve duyar.",
    "purpose": "Neden?",
    "purposeText": "Kimliğinizi doğrulamak ve hesabınızı açmak için. Fotoğraflar şifreli saklanır; her görüntüleme kayda geçer.",
    "retention": "Ne kadar süreyle?",
    "retentionText": "Yarım kalan veya reddedilen başvuru {{retentionDays}} gün sonra silinir. Onaylanan başvuru müşteri kaydınızla saklanır.",
    "agree": "Okudum, açık rıza veriyorum"
  },
  "front": {
    "title": "Kimliğin ön yüzü",
    "message": "Fotoğraflı yüzü çerçevenin içine yerleştirin."
  },
  "back": {
    "title": "Kimliğin arka yüzü",
    "message": "Kartı çevirin ve çerçevenin içine yerleştirin."
  },
  "camera": {
    "take": "Fotoğraf çek",
    "retake": "Yeniden çek",
    "use": "Kullan",
    "preview": "Çektiğiniz fotoğraf",
    "tip": "Kartı düz ve koyu bir zemine koyun; ışık yansımasın.",
    "check": "Dört köşe görünüyor ve yazılar okunuyorsa devam edin.",
    "captureFailed": "Fotoğraf çekilemedi. Tekrar deneyin.",
    "deniedTitle": "Kamera izni gerekli",
    "deniedMessage": "Kimliğinizin fotoğrafını çekebilmek için ayarlardan kamera iznini açın.",
    "failedTitle": "Kamera açılamadı",
    "failedMessage": "Kamerayı kullanan diğer uygulamaları kapatıp tekrar deneyin."
  },
  "details": {
    "title": "Bilgileriniz",
    "message": "Kimlik kartınızda yazdığı gibi girin.",
    "name": "Ad soyad",
    "nationalId": "T.C. kimlik no",
    "serial": "Kimlik seri no",
    "serialInvalid": "Seri no, kartın ön yüzündedir ve A12B34567 biçimindedir.",
    "birthDate": "Doğum tarihi",
    "birthDateFormat": "GG.AA.YYYY",
    "birthDateInvalid": "Tarihi 23.04.1990 biçiminde yazın.",
    "phone": "Cep telefonu",
    "phoneInvalid": "5 ile başlayan 10 haneli cep numaranızı yazın.",
    "retake": "Yüklendi · Yeniden çek",
    "submit": "Kod gönder",
    "edit": "Telefonu veya bilgileri değiştir"
  },
  "schedule": {
    "title": "Görüntülü görüşme",
    "message": "Temsilcimiz kimliğinizi birkaç dakikada doğrular.",
    "missed": "Görüşmeniz tamamlanamadı. Bilgileriniz duruyor; yeni bir zaman seçin.",
    "queueTitle": "Hemen görüşün",
    "open": "Açık",
    "closed": "Kapalı",
    "nobodyWaiting": "Şu anda sırada kimse yok.",
    "waiting": "Şu anda {{waitingCount}} kişi bekliyor.",
    "closedMessage": "Çalışma saatleri dışındayız. Aşağıdan randevu alabilirsiniz.",
    "join": "Sıraya gir",
    "bookTitle": "Randevu alın",
    "timeZone": "Saatler Türkiye saatidir.",
    "book": "Randevu al: {{day}} {{time}}"
  },
  "status": {
    "title": "Başvuru durumu",
    "label": "Durum",
    "pending": "Beklemede",
    "approved": "Onaylandı",
    "rejected": "Reddedildi"
  },
  "timeline": {
    "identity": "Kimlik ve bilgiler",
    "phone": "Telefon doğrulama",
    "call": "Görüntülü görüşme",
    "decision": "Sonuç",
    "decisionHint": "Onaylanınca geçici şifreniz SMS ile gelir"
  },
  "pending": {
    "position": "Sıranız",
    "join": "Görüşmeye katıl",
    "rejoin": "Görüşmeye yeniden katıl",
    "cancelMessage": "Başvurunuz silinmez; dilediğinizde yeni bir zaman seçebilirsiniz.",
    "booked": {
      "title": "Randevunuz alındı",
      "message": "Saati gelince sıranın başına geçersiniz; size haber vereceğiz.",
      "cancel": "İptal et",
      "reschedule": "Değiştir",
      "cancelTitle": "Randevu iptal edilsin mi?",
      "cancelConfirm": "Randevuyu iptal et"
    },
    "queued": {
      "title": "Sıradasınız",
      "message": "Kimliğinizi yanınızda tutun. Sıranız gelince haber vereceğiz.",
      "cancel": "Sıradan çık",
      "reschedule": "Randevu al",
      "cancelTitle": "Sıradan çıkılsın mı?",
      "cancelConfirm": "Evet, sıradan çık"
    },
    "call_ready": {
      "title": "Sıra sizde",
      "message": "Temsilcimiz sizi bekliyor. Açılan sayfada kamera ve mikrofona izin verin."
    },
    "review": {
      "title": "Başvurunuz değerlendiriliyor",
      "message": "Sonucu burada göreceksiniz. Görüşme yarıda kaldıysa yeniden katılın."
    }
  },
  "approved": {
    "title": "Kervan'a hoş geldiniz",
    "message": "Başvurunuz onaylandı.",
    "customerNumber": "Müşteri no",
    "passwordSent": "Geçici şifrenizi SMS ile gönderdik. Son geçerlilik: {{time}}. İlk girişte kendi şifrenizi belirleyeceksiniz.",
    "passwordExpired": "Geçici şifrenizin süresi doldu ({{time}}). Şifre Al ile yenisini belirleyin.",
    "products": "Sizin için açtık",
    "account": "TL cari hesap",
    "card": "Banka kartı"
  },
  "existing": {
    "title": "Zaten müşterimizsiniz",
    "message": "Bu kimlik numarasıyla bir hesabınız var. Giriş yapın; şifreniz yoksa hemen alabilirsiniz."
  },
  "rejected": {
    "title": "Başvurunuzu onaylayamadık",
    "reason": "Neden",
    "id_unreadable": {
      "reason": "Kimlik fotoğrafı okunmuyor",
      "advice": "Aydınlık bir yerde yeni fotoğraflar çekerek yeniden başvurabilirsiniz."
    },
    "id_invalid": {
      "reason": "Kimlik kartı geçerli değil",
      "advice": "Geçerli bir T.C. kimlik kartıyla yeniden başvurabilirsiniz."
    },
    "details_mismatch": {
      "reason": "Bilgiler kimlikle uyuşmuyor",
      "advice": "Bilgilerinizi kartınızdaki gibi girerek yeniden başvurabilirsiniz."
    },
    "identity_unverified": {
      "reason": "Kimliğiniz doğrulanamadı",
      "advice": "Yeniden başvurabilir veya kimliğinizle bir şubemize gelebilirsiniz."
    },
    "not_eligible": {
      "reason": "Kabul koşulları karşılanmadı",
      "advice": "Ayrıntılı bilgi için bir şubemize gelebilirsiniz."
    }
  },
  "withdraw": {
    "action": "Başvurudan vazgeç",
    "title": "Başvurunuz silinsin mi?",
    "message": "Kimlik fotoğraflarınız ve bilgileriniz kalıcı olarak silinir.",
    "confirm": "Başvuruyu sil"
  },
  "deleted": {
    "title": "Başvurunuz silindi",
    "message": "Uzun süre işlem görmediği için başvurunuzu ve fotoğraflarınızı sildik."
  },
  "errors": {
    "onboarding_step_mismatch": "Başvurunuzun durumu değişti. Güncel adımdan devam edin.",
    "applicant_underage": "Başvuru için 18 yaşını doldurmuş olmalısınız.",
    "call_center_closed": "Çalışma saatleri dışındayız. Randevu alabilirsiniz.",
    "call_slot_unavailable": "Bu saat artık uygun değil. Başka bir saat seçin.",
    "already_customer": "Bu kimlik numarasıyla zaten müşterimizsiniz. Giriş yapın."
  }
};
