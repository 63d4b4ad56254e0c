{% extends "layout.html" %}
{% import "approvals/parts.html" as parts with context %}
{% block title %}{{ t("Onaylar", "Approvals") }}{% endblock %}
{% block subtitle %}{{ t("İkinci bir çalışan onaylamadan uygulanmayan değişiklikler", "Changes that take effect only after a second employee approves") }}{% endblock %}
{% block content %}
{{ ui.tabs([
  ("?view=pending", t("Bekleyenler", "Waiting"), view == "pending"),
  ("?view=closed", t("Sonuçlananlar", "Closed"), view == "closed"),
]) }}
{% call ui.card() %}
  {% if items %}
  {{ parts.approval_table(items, kinds) }}
  {{ ui.next_page(next_cursor, {"view": view}) }}
  {% elif view == "pending" %}
  {{ ui.empty(t("Onay bekleyen talep yok", "Nothing awaits approval"), t("Rolünüzle ilgili talepler burada görünür.", "Requests that concern your role appear here.")) }}
  {% else %}
  {{ ui.empty(t("Sonuçlanan talep yok", "No closed requests"), t("Onaylanan, reddedilen ve geri çekilen talepler burada kalır.", "Approved, rejected and withdrawn requests stay here.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
