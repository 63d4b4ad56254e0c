export const tr = {
  title: "Kayıtlı İşlemler",
  save: "İşlemi kaydet",
  saveTitle: "İşlemi kaydet",
  isSaved: "Kaydedildi",
  added: "Kayıtlı işlemlerinize eklendi.",
  name: "İşlem adı",
  nameHint: "Örneğin Kira, Aidat ya da Annem",
  repayment: "Finansman ödemesi · {{number}} taksit",
  editItem: "{{name}}: düzenle",
  editTitle: "Kaydı düzenle",
  deleteTitle: "Kayıt silinsin mi?",
  deleteMessage: "“{{name}}” kayıtlı işlemlerinizden kaldırılır. Geçmiş işlemleriniz etkilenmez.",
  deleteConfirm: "Evet, sil",
  deleted: "Kayıt silindi.",
  emptyTitle: "Kayıtlı işleminiz yok",
  emptyMessage: "Sık yaptığınız bir transferi dekontundan kaydedin, tek dokunuşla tekrarlayın.",
  unavailable: {
    account_closed: {
      title: "Hesap kapatılmış",
      message:
        "“{{name}}” işleminin kullandığı hesap kapatıldı. İşlemi başka bir hesapla yapıp yeniden kaydedebilirsiniz.",
    },
    no_permission: {
      title: "Bu hesapta yetkiniz yok",
      message:
        "“{{name}}” işleminin kullandığı hesapta artık işlem yetkiniz yok. Başka bir hesap seçebilirsiniz.",
    },
  },
  useAnotherAccount: "Başka hesapla devam et",
  errors: {
    saved_name_taken: "Bu adla kayıtlı başka bir işleminiz var.",
    too_many_saved_transactions: "Kayıtlı işlem sınırına ulaştınız. Önce birini silin.",
  },
};
