{% import "macros.html" as ui with context %}

{% macro status_badge(status) -%}
{{ {
  "pending": ui.badge(t("Onay bekliyor", "Awaiting approval"), "warning"),
  "approved": ui.badge(t("Onaylandı", "Approved"), "positive"),
  "rejected": ui.badge(t("Reddedildi", "Rejected"), "negative"),
  "withdrawn": ui.badge(t("Geri çekildi", "Withdrawn")),
}[status] }}
{%- endmacro %}

{# `items` are ApprovalSummary objects. #}
{% macro approval_table(items, kinds) %}
{% call ui.table([t("Talep", "Request"), t("Müşteri", "Customer"), t("Talep eden", "Requested by"), t("Tarih", "Date"), t("Durum", "Status")]) %}
  {% for item in items %}
  {% set kind = kinds[item.approval.kind] %}
  <tr>
    <td>{% if can_read(kind.role) %}<a href="/staff/approvals/{{ item.approval.id }}">{{ kind.title }}</a>{% else %}{{ kind.title }}{% endif %}</td>
    <td>{{ item.customer_name or "–" }}</td>
    <td>{{ item.requester_name }}{% if item.approval.staff_user_id == staff_user.id %} <span class="muted">({{ t("siz", "you") }})</span>{% endif %}</td>
    <td class="nowrap">{{ item.approval.created_at | datetime }}</td>
    <td>{{ status_badge(item.approval.status) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}
