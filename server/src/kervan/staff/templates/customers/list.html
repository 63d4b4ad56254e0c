{% extends "layout.html" %}
{% block title %}{{ t("Müşteriler", "Customers") }}{% endblock %}
{% block subtitle %}{{ t("Şirketler, yönetici yetkileri ve kredi kartları", "Companies, admin permissions and credit cards") }}{% endblock %}
{% block actions %}<a class="button primary" href="/staff/customers/new-company">{{ t("Yeni şirket", "New company") }}</a>{% endblock %}
{% block content %}
{% call ui.card() %}
  <form class="row" role="search">
    {{ ui.field(empty_form, "search_text", t("Müşteri no veya T.C. kimlik no", "Customer number or national ID"), search_text, "search", required=false, inputmode="numeric", maxlength=64) }}
    {{ ui.submit(t("Ara", "Search"), "secondary") }}
  </form>
  {% if customers %}
  {% call ui.table([t("Ad", "Name"), t("Müşteri no", "Customer number"), t("Tür", "Type"), t("Müşteri olma tarihi", "Customer since")]) %}
    {% for customer in customers %}
    <tr>
      <td><a href="/staff/customers/{{ customer.id }}">{{ customer.name }}</a></td>
      <td>{{ customer.customer_number }}</td>
      <td>{{ ui.badge(t("Kurumsal", "Corporate"), "info") if customer.kind == "corporate" else ui.badge(t("Bireysel", "Individual")) }}</td>
      <td>{{ customer.created_at | date }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(next_cursor) }}
  {% elif search_text %}
  {{ ui.empty(t("Eşleşen müşteri yok", "No customer matches"), t("Numaranın tamamını girdiğinizden emin olun.", "Check that you entered the whole number.")) }}
  {% else %}
  {{ ui.empty(t("Henüz müşteri yok", "No customers yet"), t("Bir başvuruyu onaylayın veya bir şirket oluşturun.", "Approve an application or create a company.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
