{% extends "layout.html" %}
{% block title %}{{ t("Tatiller", "Holidays") }}{% endblock %}
{% block subtitle %}{{ t("EFT'nin çalışmadığı ve şubelerin kapalı olduğu günler", "Days on which EFT does not run and branches are closed") }}{% endblock %}
{% block content %}
{% macro duration_badge(holiday) -%}
{{ ui.badge(duration_names[holiday.is_half_day], "info" if holiday.is_half_day else "muted") }}
{%- endmacro %}
<div class="columns">
  <div class="stack">
    {% call ui.card(t("Ek tatiller", "Extra holidays")) %}
      {% if declared_holidays %}
      {% call ui.table([t("Tarih", "Date"), t("Ad", "Name"), t("Süre", "Length")] + ([t("İşlem", "Action")] if has_role("operations") else [])) %}
        {% for holiday in declared_holidays %}
        <tr>
          <td>{{ holiday.day | date }}</td>
          <td>{{ holiday.name }}</td>
          <td>{{ duration_badge(holiday) }}</td>
          {% if has_role("operations") %}
          <td>{% call(_) ui.form("/staff/holidays/" ~ holiday.id ~ "/remove", "inline") %}{{ ui.submit(t("Kaldır", "Remove"), "danger") }}{% endcall %}</td>
          {% endif %}
        </tr>
        {% endfor %}
      {% endcall %}
      {% else %}
      {{ ui.empty(t("Yaklaşan ek tatil yok", "No extra holiday is coming up"), t("Hükümetin ilan ettiği tatiller, onaylandığında burada görünür.", "Holidays that the government declares appear here once approved.")) }}
      {% endif %}
    {% endcall %}
    {% if has_role("operations") %}
    {% call ui.card(t("Ek tatil ekle", "Add an extra holiday")) %}
      {% call(form) ui.form("/staff/holidays") %}
        {{ ui.field(form, "day", t("Tarih", "Date"), type="date", hint=t("Sırada bekleyen EFT'ler ilk iş gününe kayar.", "Queued EFTs move to the next business day."), min=today) }}
        {{ ui.field(form, "name", t("Ad", "Name"), maxlength=100, autocomplete="off") }}
        {{ ui.checkbox(form, "is_half_day", t("Yalnızca öğleden sonra", "The afternoon only")) }}
        {{ ui.submit(t("Onaya gönder", "Send for approval")) }}
      {% endcall %}
    {% endcall %}
    {% endif %}
  </div>
  {% call ui.card(t("Önümüzdeki bir yılın resmî tatilleri", "Statutory holidays of the next year")) %}
    {% call ui.table([t("Tarih", "Date"), t("Ad", "Name"), t("Süre", "Length")]) %}
      {% for holiday in statutory_holidays %}
      <tr>
        <td>{{ holiday.day | date }}</td>
        <td>{{ holiday.name }}</td>
        <td>{{ duration_badge(holiday) }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
  {% endcall %}
</div>
{% endblock %}
