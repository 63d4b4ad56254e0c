{% extends "layout.html" %}
{% import "support_cases/parts.html" as parts with context %}
{% block title %}{{ t("Destek talepleri", "Support cases") }}{% endblock %}
{% block subtitle %}{{ t("Süresi en önce dolan talep en üstte", "The earliest deadline comes first") if status == "open" else t("En yeni talep en üstte", "The newest case comes first") }}{% endblock %}
{% block content %}
{{ ui.tabs([
  ("?status=open", t("Yanıt bekleyenler", "Open"), status == "open"),
  ("?status=answered", t("Yanıtlananlar", "Answered"), status == "answered"),
]) }}
{% call ui.card() %}
  {% if listing.cases %}
  {{ parts.case_table(listing.cases, listing.user_names, listing.now) }}
  {{ ui.next_page(listing.next_cursor, {"status": status}) }}
  {% else %}
  {{ ui.empty(t("Yanıt bekleyen talep yok", "No open cases") if status == "open" else t("Yanıtlanan talep yok", "No answered cases"), t("Müşteriler uygulamada Yardım'dan veya bir işlemden talep açar.", "Customers open a case from Help or from a transaction in the app.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
