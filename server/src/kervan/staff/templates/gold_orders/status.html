{% set labels = {
  "placed": t("Sipariş alındı", "Placed"),
  "preparing": t("Hazırlanıyor", "Preparing"),
  "ready": t("Teslime hazır", "Ready"),
  "delivered": t("Teslim edildi", "Delivered"),
  "cancelled": t("İptal edildi", "Cancelled"),
} %}
{% set tones = {
  "placed": "warning", "preparing": "info", "ready": "positive", "delivered": "muted", "cancelled": "negative"
} %}
