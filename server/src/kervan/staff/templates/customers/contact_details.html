{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("İletişim bilgileri", "Contact details") }}{% endblock %}
{% block subtitle %}{{ parts.customer_link(customer) }} · {{ t("Telefon, kullanıcının sayfasından değiştirilir.", "A phone is changed on the user's page.") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/customers/" ~ customer.id ~ "/contact-details", "card narrow") %}
  <input type="hidden" name="shown_address" value="{{ customer.address or '' }}">
  <input type="hidden" name="shown_email" value="{{ customer.email or '' }}">
  {% if customer.kind == "corporate" %}
  {{ ui.field(form, "tax_number", t("Vergi no", "Tax number"), customer.tax_number or "", inputmode="numeric", autocomplete="off") }}
  {% endif %}
  {{ parts.contact_fields(form, customer.address or "", customer.email or "") }}
  {{ ui.reason_field(form) }}
  {{ ui.submit(t("Kaydet", "Save")) }}
{% endcall %}
{% endblock %}
