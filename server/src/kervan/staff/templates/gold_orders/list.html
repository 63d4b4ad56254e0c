{% extends "layout.html" %}
{% import "gold_orders/status.html" as statuses %}
{% block title %}{{ t("Altın siparişleri", "Gold orders") }}{% endblock %}
{% block subtitle %}{{ t("Hazırlanmayı ve teslim edilmeyi bekleyen külçeler", "Bars waiting to be prepared and handed over") }}{% endblock %}
{% block content %}
{% call ui.card() %}
  <form class="row" role="search">
    {{ ui.field(empty_form, "reference", t("Sipariş referansı", "Order reference"), reference, "search", required=false, maxlength=64) }}
    {{ ui.submit(t("Ara", "Search"), "secondary") }}
  </form>
  {% if orders %}
  {% call ui.table([t("Referans", "Reference"), t("Alıcı", "Recipient"), t("Külçe", "Bars"), t("Teslimat", "Delivery"), t("Sipariş tarihi", "Placed"), t("Durum", "Status")]) %}
    {% for order in orders %}
    <tr>
      <td><a href="/staff/gold-orders/{{ order.id }}">{{ order.reference }}</a></td>
      <td>{{ order.recipient_name }}</td>
      <td>{{ order.quantity }} × {{ order.bar_grams }} {{ t("gr", "g") }}</td>
      <td>{{ order.branch_name or t("Adrese teslim", "To an address") }}, {{ order.city }}</td>
      <td>{{ order.placed_at | datetime }}</td>
      <td>{{ ui.badge(statuses.labels[order.status], statuses.tones[order.status]) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(next_cursor) }}
  {% elif reference %}
  {{ ui.empty(t("Eşleşen sipariş yok", "No order matches"), t("Referansın tamamını girdiğinizden emin olun.", "Check that you entered the whole reference.")) }}
  {% else %}
  {{ ui.empty(t("Bekleyen sipariş yok", "No open orders"), t("Tamamlanan bir siparişi referansıyla arayabilirsiniz.", "Search by reference to find a finished order.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
