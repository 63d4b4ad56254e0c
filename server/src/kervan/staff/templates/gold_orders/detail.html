{% extends "layout.html" %}
{% import "gold_orders/status.html" as statuses %}
{% block title %}{{ order.quantity }} × {{ order.bar_grams }} {{ t("gr külçe altın", "g gold bar") }}{% endblock %}
{% block subtitle %}<a href="/staff/customers/{{ order.customer_id }}">{{ order.recipient_name }}</a> · {{ order.reference }}{% endblock %}
{% block actions %}{{ ui.badge(statuses.labels[order.status], statuses.tones[order.status]) }}{% endblock %}
{% block content %}
<div class="columns">
  {% call ui.card(t("Sipariş", "Order")) %}
    {{ ui.details([
      (t("Alıcı", "Recipient"), order.recipient_name),
      (t("T.C. kimlik no", "National ID"), "······· " ~ recipient.national_id[-4:]),
      (t("Telefon", "Phone"), recipient.phone | phone),
      (t("Teslimat", "Delivery"), order.branch_name or t("Adrese teslim", "To an address")),
      (t("Adres", "Address"), order.address ~ ", " ~ order.city),
      (t("Ödeme", "Paid from"), (t("Kart", "Card") if order.card_id else t("Altın hesabı", "Gold account")) ~ " ···· " ~ order.source_last_digits),
      (t("Tutar", "Amount"), order.amount | money(order.currency)),
    ]) }}
  {% endcall %}
  <div class="stack">
    {% if order.status in ("placed", "preparing", "ready") and has_role("operations", "support") %}
    {% call ui.card(t("Sıradaki adım", "Next step")) %}
      {% call(form) ui.form("/staff/gold-orders/" ~ order.id) %}
        {% if order.status == "placed" %}
        <input type="hidden" name="status" value="preparing">
        <p class="muted">{{ t("Bu adımdan sonra müşteri siparişi iptal edemez.", "After this step the customer can no longer cancel.") }}</p>
        {{ ui.submit(t("Hazırlamaya başla", "Start preparing")) }}
        {% elif order.status == "preparing" %}
        <input type="hidden" name="status" value="ready">
        <p class="muted">{{ t("Müşteri, teslimat kodunu uygulamasında görür.", "The customer then sees the delivery code in the app.") }}</p>
        {{ ui.submit(t("Teslime hazır", "Mark as ready")) }}
        {% else %}
        <input type="hidden" name="status" value="delivered">
        {{ ui.field(form, "delivery_code", t("Teslimat kodu", "Delivery code"), hint=t("Alıcının kimliğini kontrol edin ve uygulamasındaki kodu isteyin.", "Check the recipient's ID and ask for the code in their app."), inputmode="numeric", autocomplete="off") }}
        {{ ui.submit(t("Teslim et", "Hand over")) }}
        {% endif %}
      {% endcall %}
    {% endcall %}
    {% call ui.card(t("İptal ve iade", "Cancel and refund")) %}
      {% call(form) ui.form("/staff/gold-orders/" ~ order.id ~ "/cancel") %}
        <p class="muted">{{ t("Ödenen tutar, altının bugünkü fiyatına bakılmadan aynen iade edilir.", "Exactly what was paid goes back, whatever gold costs today.") }}</p>
        {{ ui.reason_field(form) }}
        {{ ui.submit(t("İptal et ve iade et", "Cancel and refund"), "danger") }}
      {% endcall %}
    {% endcall %}
    {% endif %}
    {% call ui.card(t("Geçmiş", "History")) %}
      <dl class="details">
        {% for status, label in statuses.labels.items() if order[status ~ "_at"] %}
        <div><dt>{{ label }}</dt><dd>{{ order[status ~ "_at"] | datetime }}</dd></div>
        {% endfor %}
      </dl>
    {% endcall %}
  </div>
</div>
{% endblock %}
