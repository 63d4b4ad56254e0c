{% extends "layout.html" %}
{% import "customers/labels.html" as labels %}
{% block title %}{{ overview.customer.name }}{% endblock %}
{% block subtitle %}{{ t("Müşteri no", "Customer number") }} {{ overview.customer.customer_number }}{% endblock %}
{% block content %}
{% set roles = {
  "admin": t("Yönetici", "Admin"),
  "maker": t("Hazırlayan", "Maker"),
  "approver": t("Onaylayan", "Approver"),
  "viewer": t("İzleyici", "Viewer"),
} %}
{% call ui.card(t("Kullanıcılar", "Users")) %}
  {% call ui.table([t("Ad soyad", "Name"), t("Telefon", "Phone"), t("Rol", "Role"), t("Yetkiler", "Permissions")]) %}
    {% for user in overview.users %}
    <tr>
      <td>{{ user.name }}</td>
      <td>{{ user.phone | phone }}</td>
      <td>{{ ui.badge(roles.get(user.role, t("Bireysel", "Individual"))) }}</td>
      <td>{% if user.role == "admin" %}<a href="/staff/customers/admins/{{ user.id }}">{{ t("Yetki ve limitler", "Permissions and limits") }}</a>{% else %}<span class="muted">{{ t("Şirket yöneticisi belirler", "Set by the company's admin") if user.role else t("Tüm hesapları", "All their accounts") }}</span>{% endif %}</td>
    </tr>
    {% endfor %}
  {% endcall %}
{% endcall %}
<div class="columns">
  {% call ui.card(t("Hesaplar", "Accounts")) %}
    {% call ui.table([t("Hesap", "Account"), t("Bakiye", "Balance")]) %}
      {% for account in overview.accounts %}
      <tr><td>{{ labels.account_name(account) }}<br><small class="muted">{{ account.iban | iban }}</small></td><td><strong>{{ account.balance | money(account.currency) }}</strong></td></tr>
      {% endfor %}
    {% endcall %}
  {% endcall %}
  <div class="stack">
    {% if overview.cards %}
    {% call ui.card(t("Kartlar", "Cards")) %}
      {% call ui.table([t("Kart", "Card"), t("Kart sahibi", "Holder"), "Limit"]) %}
        {% for card, limit in overview.cards %}
        <tr>
          <td>{{ t("Kredi kartı", "Credit card") if card.kind == "credit" else t("Banka kartı", "Debit card") }}<br><small class="muted">···· {{ card.last_four_digits }}</small></td>
          <td>{{ card.holder_name }}</td>
          <td>{{ limit | money("TRY") if card.kind == "credit" else "–" }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endcall %}
    {% endif %}
    {% call ui.card(t("Kredi kartı tanımla", "Issue a credit card")) %}
      {% call(form) ui.form("/staff/customers/" ~ overview.customer.id ~ "/credit-cards") %}
        {{ ui.form_id() }}
        {{ ui.field(form, "holder_name", t("Kart üzerindeki ad", "Name on the card"), overview.users[0].name, maxlength=100) }}
        {{ ui.field(form, "limit", t("Kart limiti (TL)", "Card limit (TRY)"), inputmode="decimal") }}
        {{ ui.submit(t("Kartı tanımla", "Issue card")) }}
      {% endcall %}
    {% endcall %}
  </div>
</div>
{% endblock %}
