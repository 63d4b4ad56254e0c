{% import "macros.html" as ui with context %}
{% set topics = {
  "fraud": t("Dolandırıcılık bildirimi", "Fraud report"),
  "transaction": t("İşlem sorunu", "Problem with a transaction"),
  "complaint": t("Şikâyet", "Complaint"),
  "question": t("Soru", "Question"),
  "card_dispute": t("Harcama itirazı", "Card dispute"),
} %}

{% macro status_badge(case, now) -%}
{% if case.status == "open" %}
{{- ui.badge(t("Süresi geçti", "Overdue"), "negative") if case.due_at < now else ui.badge(t("Yanıt bekliyor", "Open"), "warning") -}}
{% elif case.outcome == "upheld" %}
{{- ui.badge(t("Kabul edildi", "Upheld"), "positive") -}}
{% elif case.outcome == "declined" %}
{{- ui.badge(t("Reddedildi", "Declined")) -}}
{% else %}
{{- ui.badge(t("Yanıtlandı", "Answered"), "positive") -}}
{% endif %}
{%- endmacro %}

{% macro case_table(cases, user_names, now) %}
{% call ui.table([t("Konu", "Topic"), t("Gönderen", "From"), t("Açılış", "Opened"), t("Son yanıt tarihi", "Deadline"), t("Durum", "Status")]) %}
  {% for case in cases %}
  <tr>
    <td><a href="/staff/support-cases/{{ case.id }}"{% if case.topic == "fraud" %} class="negative"{% endif %}>{{ topics[case.topic] }}</a><br><small class="muted">{{ case.reference }}</small></td>
    <td>{{ user_names[case.user_id] }}</td>
    <td>{{ case.created_at | datetime }}</td>
    <td>{{ case.due_at | datetime }}</td>
    <td>{{ status_badge(case, now) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}
