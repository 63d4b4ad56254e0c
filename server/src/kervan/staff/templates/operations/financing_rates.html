{% extends "layout.html" %}
{% import "operations/parts.html" as parts with context %}
{% block title %}{{ t("Finansman oranları", "Financing rates") }}{% endblock %}
{% block subtitle %}{{ t("Hesaplamalarda ve yeni başvurularda kullanılan kâr oranları", "The profit rates of the calculator and of new applications") }}{% endblock %}
{% block content %}
{% set statuses = {
  "scheduled": (t("Planlandı", "Scheduled"), "info"),
  "current": (t("Yürürlükte", "In effect"), "positive"),
  "replaced": (t("Değiştirildi", "Replaced"), "muted"),
  "ended": (t("Sona erdi", "Ended"), "muted"),
} %}
<dl class="key-figures">
  {% for category, rate in overview.current_rates.items() %}
  {{ parts.key_figure(category_names[category], localize_rate(rate), t("aylık", "a month")) }}
  {% endfor %}
</dl>
<div class="columns">
  {% call ui.card(t("Değişiklikler", "Changes")) %}
    {% if overview.history %}
    {% call ui.table([t("Yürürlük", "Effective"), t("Ürün", "Product"), t("Oran", "Rate"), t("Durum", "Status")]) %}
      {% for rate, status in overview.history %}
      <tr>
        <td>{{ rate.effective_date | date }}</td>
        <td>{{ category_names[rate.category] }}</td>
        <td><strong>{{ localize_rate(rate.monthly_profit_rate) }}</strong></td>
        <td>{{ ui.badge(*statuses[status]) }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
    {% else %}
    {{ ui.empty(t("Henüz değişiklik yok", "No changes yet"), t("Onaylanan her değişiklik, yürürlük tarihiyle burada görünür.", "Each approved change appears here with its effective date.")) }}
    {% endif %}
  {% endcall %}
  {% if has_role("operations") %}
  {% call ui.card(t("Oranı değiştir", "Change a rate")) %}
    {% call(form) ui.form("/staff/rates") %}
      {{ ui.select(form, "category", t("Ürün", "Product"), category_names) }}
      {{ ui.field(form, "monthly_percent", t("Aylık kâr oranı (%)", "Monthly profit rate (%)"), inputmode="decimal", autocomplete="off", maxlength=10) }}
      {{ ui.field(form, "effective_date", t("Yürürlük tarihi", "Effective date"), overview.today, "date", hint=t("Mevcut başvurular, teklifler ve finansmanlar kendi oranını korur.", "Existing applications, offers and financing keep their own rate."), min=overview.today) }}
      {{ ui.textarea(form, "reason", t("Gerekçe", "Reason")) }}
      {{ ui.submit(t("Onaya gönder", "Send for approval")) }}
    {% endcall %}
  {% endcall %}
  {% endif %}
</div>
{% endblock %}
