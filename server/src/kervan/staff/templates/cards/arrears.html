{% extends "layout.html" %}
{% block title %}{{ t("Kartlar", "Cards") }}{% endblock %}
{% block subtitle %}{{ t("Asgari ödemesi geciken kredi kartları", "Credit cards with an overdue minimum payment") }}{% endblock %}
{% block content %}
{% import "cards/parts.html" as parts with context %}
{{ parts.tabs("arrears") }}
{% call ui.card() %}
  {% if cards %}
  {% call ui.table([t("Kart sahibi", "Holder"), t("Geciken asgari ödeme", "Overdue minimum"), t("Kalan dönem borcu", "Unpaid statement"), t("Gecikme (gün)", "Days overdue"), t("Durum", "Status")]) %}
    {% for card in cards %}
    <tr>
      <td><a href="/staff/customers/{{ card.customer_id }}">{{ card.statement.holder_name }}</a><br><small class="muted">···· {{ card.statement.last_four_digits }}</small></td>
      <td><strong>{{ card.overdue.amount | money("TRY") }}</strong></td>
      <td>{{ (card.statement.closing_debt - card.statement.paid_amount) | money("TRY") }}</td>
      <td>{{ card.overdue_day_count }}</td>
      <td>{{ ui.badge(t("Kullanıma kapalı", "Suspended"), "negative") if card.is_suspended else ui.badge(t("Gecikmede", "Overdue"), "warning") }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(next_cursor) }}
  {% else %}
  {{ ui.empty(t("Gecikmede kart yok", "No card is in arrears"), t("Asgari ödemesi geciken kartlar burada görünür.", "Cards with an overdue minimum payment appear here.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
