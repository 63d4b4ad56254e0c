{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("Denetim kaydı", "Audit trail") }}{% endblock %}
{% block subtitle %}{{ parts.customer_link(customer) }} · {{ t("Personelin görüntülemeleri dâhil", "Includes every view by staff") }}{% endblock %}
{% block content %}
{% call ui.card() %}
  {{ parts.audit_table(trail) }}
  {{ ui.next_page(trail.next_cursor) }}
{% endcall %}
{% endblock %}
