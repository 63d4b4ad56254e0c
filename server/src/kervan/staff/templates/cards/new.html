{% extends "layout.html" %}
{% block title %}{{ t("Şubeden kart başvurusu", "Card application at a branch") }}{% endblock %}
{% block subtitle %}<a href="/staff/customers/{{ customer.id }}">{{ customer.name }}</a>{% endblock %}
{% block content %}
{% import "cards/parts.html" as parts with context %}
<section class="card narrow">
  <h2>{{ t("Yeni kredi kartı", "New credit card") }}</h2>
  <p class="muted">{{ t("İkinci bir çalışan onayladığında kart müşterinin adresine gönderilir.", "The card is sent to the customer's address once a second employee approves.") }}</p>
  {% if has_role("credit") %}
  <form method="post" action="/staff/cards/new?customer_id={{ customer.id }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {{ ui.field(submitted_form, "holder_name", t("Kart üzerindeki ad", "Name on the card"), customer.name if customer.kind == "individual" else "", maxlength=100) }}
    {{ parts.limit_fields(submitted_form) }}
  </form>
  {% endif %}
</section>
{% endblock %}
