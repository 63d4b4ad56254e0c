{% extends "layout.html" %}
{% block title %}{{ t("Kartlar", "Cards") }}{% endblock %}
{% block subtitle %}{{ t("Kredi kartı ve limit artışı başvuruları", "Applications for a credit card or a higher limit") }}{% endblock %}
{% block content %}
{% import "cards/parts.html" as parts with context %}
{{ parts.tabs(view) }}
{% call ui.card() %}
  {% if applications %}
  {% call ui.table([t("Kart sahibi", "Holder"), t("Başvuru", "Application"), t("İstenen limit", "Requested limit"), t("Aylık gelir", "Monthly income"), t("Tarih", "Submitted"), t("Durum", "Status")]) %}
    {% for application in applications %}
    <tr>
      <td><a href="/staff/cards/{{ application.id }}">{{ application.holder_name }}</a></td>
      <td>{{ parts.kind_name(application) }}</td>
      <td><strong>{{ application.requested_limit | money("TRY") }}</strong></td>
      <td>{{ application.monthly_income | money("TRY") }}</td>
      <td>{{ application.created_at | datetime }}</td>
      <td>{{ parts.status_badge(application.status) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(next_cursor, {"view": view}) }}
  {% else %}
  {{ ui.empty(t("Başvuru yok", "No applications"), t("Müşteriler kart ya da limit artışı istediğinde burada görünür.", "Applications appear here when customers ask for a card or a higher limit.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
