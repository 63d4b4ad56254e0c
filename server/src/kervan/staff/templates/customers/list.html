{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("Müşteriler", "Customers") }}{% endblock %}
{% block subtitle %}{{ t("Bir müşteriyi veya ödemeyi bulun", "Find a customer or a payment") }}{% endblock %}
{% block actions %}
{% if has_role("onboarding") %}
<a class="button secondary" href="/staff/customers/new-company">{{ t("Yeni şirket", "New company") }}</a>
<a class="button primary" href="/staff/customers/new-individual">{{ t("Yeni bireysel müşteri", "New individual") }}</a>
{% endif %}
{% endblock %}
{% block content %}
{% call ui.card() %}
  <form class="row" role="search">
    {{ ui.field(empty_form, "search_text", t("Ad, telefon, IBAN, müşteri no, kimlik veya vergi no, işlem referansı", "Name, phone, IBAN, customer number, national ID, tax number or payment reference"), search_text, "search", required=false, maxlength=100, autofocus="", autocomplete="off") }}
    {{ ui.submit(t("Ara", "Search"), "secondary") }}
  </form>
  {% if result.customers %}
  {% call ui.table([t("Ad", "Name"), t("Müşteri no", "Customer number"), t("Kimlik veya vergi no", "National ID or tax number"), t("Tür", "Type"), t("Müşteri olma tarihi", "Customer since")]) %}
    {% for customer in result.customers %}
    {% set number = customer.national_id or customer.tax_number %}
    <tr>
      <td>{{ parts.customer_link(customer) }}</td>
      <td>{{ customer.customer_number }}</td>
      <td>{{ "···· " ~ number[-4:] if number else "–" }}</td>
      <td>{{ ui.badge(t("Kurumsal", "Corporate"), "info") if customer.kind == "corporate" else ui.badge(t("Bireysel", "Individual")) }}</td>
      <td>{{ customer.created_at | date }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(result.next_cursor, {"search_text": search_text}) }}
  {% elif search_text %}
  {{ ui.empty(t("Eşleşen müşteri yok", "No customer matches"), t("Adın bir kısmını veya numaranın tamamını deneyin.", "Try part of the name, or the whole number.")) }}
  {% else %}
  {{ ui.empty(t("Henüz müşteri yok", "No customers yet"), t("Bir başvuruyu onaylayın veya yeni bir müşteri oluşturun.", "Approve an application or create a customer.")) }}
  {% endif %}
{% endcall %}
{% if result.postings %}
{% call ui.card(t("Bu referansa ait işlem", "The payment with this reference")) %}{{ parts.posting_table(result.postings) }}{% endcall %}
{% endif %}
{% endblock %}
