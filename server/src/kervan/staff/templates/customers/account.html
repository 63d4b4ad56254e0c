{% extends "customers/layout.html" %}
{% import "customers/labels.html" as labels %}
{% import "customers/parts.html" as parts with context %}
{% set account = overview.account %}
{% set base_path = "/staff/accounts/" ~ account.id %}
{% block title %}{{ labels.account_name(account) }}{% endblock %}
{% block subtitle %}{{ parts.customer_link(overview.customer) }} · {{ account.iban | iban }}{% endblock %}
{% block actions %}{{ ui.badge(t("Kapalı", "Closed")) if account.status == "closed" }}{% endblock %}
{% block content %}
<div class="columns wide-first">
  {% call ui.card(t("Hesap hareketleri", "Statement")) %}
    <form class="row" role="search" action="{{ base_path }}">
      {{ ui.field(empty_form, "last_day", t("Bu tarihten geriye", "Back from this day"), last_day or "", "date", min="2000-01-01", max="2999-12-31") }}
      {{ ui.submit(t("Göster", "Show"), "secondary") }}
    </form>
    {% if overview.postings %}
    {{ parts.posting_table(overview.postings) }}
    {{ ui.next_page(overview.next_cursor, path=base_path) }}
    {% else %}
    {{ ui.empty(t("Hareket yok", "No transactions"), t("Daha ileri bir tarih deneyin.", "Try a later day.") if last_day else t("Bu hesapta henüz işlem yapılmadı.", "Nothing has been posted to this account yet.")) }}
    {% endif %}
  {% endcall %}
  <div class="stack">
    {% call ui.card(t("Bakiye", "Balance")) %}
      <p class="amount">{{ account.balance | money(account.currency) }}</p>
      {{ ui.details([
        (t("Bloke tutar", "Held"), account.blocked | money(account.currency)),
        (t("Kullanılabilir bakiye", "Available"), (account.balance - account.blocked + account.credit_limit) | money(account.currency)),
      ]) }}
    {% endcall %}
    {% for hold in overview.holds %}
    {% set is_staff_hold = hold.subject_type == "staff_hold" %}
    {% call ui.card(t("Personel blokesi", "Staff hold") if is_staff_hold else t("Bekleyen işlem blokesi", "Hold for a pending payment")) %}
      {{ ui.details([
        (t("Tutar", "Amount"), hold.amount | money(account.currency)),
        (t("Karşı taraf", "Counterparty"), not is_staff_hold and hold.counterparty),
        (t("Tarih", "Date"), hold.created_at | datetime),
      ] | selectattr(1)) }}
      {% if is_staff_hold and has_role("support") %}
      {% call(form) ui.form(base_path ~ "/holds/" ~ hold.id ~ "/release") %}
        {{ ui.reason_field(form) }}
        {{ ui.submit(t("Blokeyi kaldır", "Release hold"), "secondary") }}
      {% endcall %}
      {% endif %}
    {% endcall %}
    {% endfor %}
    {% if overview.can_place_hold and has_role("support") %}
    {% call ui.card(t("Bloke koy", "Place a hold")) %}
      {% call(form) ui.form(base_path ~ "/holds") %}
        {{ ui.form_id() }}
        {{ ui.field(form, "amount", t("Tutar", "Amount"), inputmode="decimal", autocomplete="off") }}
        {{ ui.reason_field(form) }}
        {{ ui.submit(t("Bloke koy", "Place hold"), "danger") }}
      {% endcall %}
    {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
