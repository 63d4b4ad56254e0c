{% extends "customers/layout.html" %}
{% import "customers/labels.html" as labels %}
{% import "customers/parts.html" as parts with context %}
{% import "approvals/parts.html" as approval_parts with context %}
{% import "financing/labels.html" as financing_labels %}
{% import "support_cases/parts.html" as case_parts with context %}
{% set customer = overview.customer %}
{% set base_path = "/staff/customers/" ~ customer.id %}
{% set is_company = customer.kind == "corporate" %}
{% macro card_badge(card) -%}
{{ {
  "active": ui.badge(t("Dondurulmuş", "Frozen"), "info") if card.is_frozen else "",
  "inactive": ui.badge(t("Etkinleştirilmedi", "Not activated"), "warning"),
  "lost": ui.badge(t("Kayıp", "Lost"), "negative"),
  "closed": ui.badge(t("Kapalı", "Closed")),
}[card.status] }}
{%- endmacro %}
{% block title %}{{ customer.name }}{% endblock %}
{% block subtitle %}{{ t("Müşteri no", "Customer number") }} {{ customer.customer_number }} · {{ t("Kurumsal", "Corporate") if is_company else t("Bireysel", "Individual") }}{% endblock %}
{% block actions %}
{% if is_company and has_role("onboarding") %}<a class="button secondary" href="{{ base_path }}/new-admin">{{ t("Yönetici ekle", "Add an admin") }}</a>{% endif %}
{% if has_role("credit") %}<a class="button secondary" href="/staff/cards/new?customer_id={{ customer.id }}">{{ t("Kredi kartı tanımla", "Issue a credit card") }}</a>{% endif %}
{% endblock %}
{% block content %}
<div class="columns wide-first">
  <div class="stack">
    {% call ui.card(t("Kullanıcılar", "Users")) %}
      {% call ui.table([t("Ad soyad", "Name"), t("Telefon", "Phone"), t("Erişim", "Access")]) %}
        {% for user in overview.users %}
        <tr>
          <td><a href="/staff/users/{{ user.id }}">{{ user.name }}</a>{% if user.role %}<br><small class="muted">{{ labels.role_names[user.role] }}</small>{% endif %}</td>
          <td class="nowrap">{{ user.phone | phone }}</td>
          <td>{{ ui.badge(t("Pasif", "Deactivated")) if not user.is_active else ui.badge(t("Kapalı", "Blocked"), "negative") if user.id in overview.blocked_user_ids else ui.badge(t("Açık", "Open"), "positive") }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endcall %}
    {% call ui.card(t("Hesaplar", "Accounts")) %}
      {% call ui.table([t("Hesap", "Account"), t("Bakiye", "Balance")]) %}
        {% for account in overview.accounts %}
        <tr>
          <td><a href="/staff/accounts/{{ account.id }}">{{ labels.account_name(account) }}</a>{% if account.status == "closed" %} {{ ui.badge(t("Kapalı", "Closed")) }}{% endif %}<br><small class="muted">{{ account.iban | iban }}</small></td>
          <td class="nowrap"><strong>{{ account.balance | money(account.currency) }}</strong>{% if account.blocked %}<br><small class="warning">{{ t("Bloke", "Held") }} {{ account.blocked | money(account.currency) }}</small>{% endif %}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endcall %}
    {% call ui.card(t("Finansman", "Financing")) %}
      {% if overview.overdue_amount %}
      <p class="banner warning">{{ t("Gecikmiş taksitler:", "Overdue installments:") }} {{ overview.overdue_amount | money("TRY") }}</p>
      {% endif %}
      {% set applications = overview.applications | rejectattr("loan_id") | list %}
      {% if overview.loans or applications %}
      {% call ui.table([t("Ürün", "Product"), t("Tutar", "Amount"), t("Durum", "Status")]) %}
        {% for application in applications %}
        <tr>
          <td>{% if can_read("credit") %}<a href="/staff/financing/{{ application.id }}">{{ financing_labels.product_name(application) }}</a>{% else %}{{ financing_labels.product_name(application) }}{% endif %}<br><small class="muted">{{ t("Başvuru", "Application") }} {{ application.reference }}</small></td>
          <td class="nowrap">{{ application.principal | money("TRY") }}</td>
          <td>{{ financing_labels.status_badge(application.status) }}</td>
        </tr>
        {% endfor %}
        {% for loan in overview.loans %}
        <tr>
          <td>{{ financing_labels.product_name(loan) }}<br><small class="muted">{{ loan.reference }}</small></td>
          <td class="nowrap">{{ loan.principal | money("TRY") }}<br><small class="muted">{{ loan.paid_installment_count }}/{{ loan.term_months }} {{ t("taksit ödendi", "installments paid") }}</small></td>
          <td>{{ ui.badge(t("Sıradaki ", "Next ") ~ loan.next_due_date | date, "info") if loan.next_due_date else ui.badge(t("Kapandı", "Closed")) }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
      {% else %}
      <p class="muted">{{ t("Finansmanı veya başvurusu yok.", "No financing and no application.") }}</p>
      {% endif %}
    {% endcall %}
  </div>
  <div class="stack">
    {% call ui.card(t("İletişim bilgileri", "Contact details")) %}
      {{ ui.details([
        (t("Vergi no", "Tax number"), customer.tax_number or "–") if is_company else (t("T.C. kimlik no", "National ID"), customer.national_id),
        (t("Adres", "Address"), customer.address or "–"),
        (t("E-posta", "E-mail"), customer.email or "–"),
        (t("Müşteri olma tarihi", "Customer since"), customer.created_at | date),
      ]) }}
      {% if has_role("support", "onboarding") %}<a class="button secondary" href="{{ base_path }}/contact-details">{{ t("Düzenle", "Edit") }}</a>{% endif %}
    {% endcall %}
    {% call ui.card(t("Kartlar", "Cards")) %}
      {% if overview.cards %}
      {% call ui.table([t("Kart", "Card"), "Limit"]) %}
        {% for card, limit in overview.cards %}
        <tr>
          <td>{{ t("Sanal kart", "Virtual card") if card.primary_card_id else t("Kredi kartı", "Credit card") if card.kind == "credit" else t("Banka kartı", "Debit card") }} {{ card_badge(card) }}<br><small class="muted">···· {{ card.last_four_digits }} · {{ card.holder_name }}</small></td>
          <td class="nowrap">{{ limit | money("TRY") if card.kind == "credit" and not card.primary_card_id else "–" }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
      {% else %}
      <p class="muted">{{ t("Kartı yok.", "No cards.") }}</p>
      {% endif %}
    {% endcall %}
    {% call ui.card(t("Son girişler", "Recent sign-ins")) %}{{ parts.sign_in_table(overview.sign_ins, overview.user_names if is_company else none) }}{% endcall %}
  </div>
</div>
{% if overview.cases and can_read("support") %}
{% call ui.card(t("Destek talepleri", "Support cases")) %}{{ case_parts.case_table(overview.cases, overview.user_names, overview.now) }}{% endcall %}
{% endif %}
{% if overview.approvals %}
{% call ui.card(t("Onay talepleri", "Requests for approval")) %}{{ approval_parts.approval_table(overview.approvals, kinds) }}{% endcall %}
{% endif %}
{% call ui.card(t("Denetim kaydı", "Audit trail")) %}
  {{ parts.audit_table(overview.trail) }}
  <a class="button secondary" href="{{ base_path }}/audit-trail">{{ t("Tüm kayıtlar", "Full audit trail") }}</a>
{% endcall %}
{% endblock %}
