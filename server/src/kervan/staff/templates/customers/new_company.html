{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("Yeni şirket", "New company") }}{% endblock %}
{% block subtitle %}{{ t("Onaydan sonra yönetici, müşteri numarasını ve geçici şifresini SMS ile alır.", "After approval the admin gets the customer number and a temporary password by SMS.") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/customers/new-company", "columns") %}
  {% call ui.card(t("Şirket", "Company")) %}
    {{ ui.field(form, "company_name", t("Unvan", "Company name"), maxlength=100) }}
    {{ ui.field(form, "tax_number", t("Vergi no", "Tax number"), inputmode="numeric", autocomplete="off") }}
    {{ parts.contact_fields(form) }}
    <div>
      <p class="muted">{{ t("TL hesabı her zaman açılır. Ek hesaplar:", "A TRY account is always opened. Additional accounts:") }}</p>
      {{ ui.checkbox(form, "has_usd_account", t("Amerikan doları", "US dollar")) }}
      {{ ui.checkbox(form, "has_eur_account", t("Avro", "Euro")) }}
      {{ ui.checkbox(form, "has_xau_account", t("Altın", "Gold")) }}
      {{ ui.checkbox(form, "has_xag_account", t("Gümüş", "Silver")) }}
    </div>
  {% endcall %}
  {% call ui.card(t("İlk yönetici", "First admin")) %}
    {{ parts.admin_fields(form) }}
    {{ ui.submit_for_approval() }}
  {% endcall %}
{% endcall %}
{% endblock %}
