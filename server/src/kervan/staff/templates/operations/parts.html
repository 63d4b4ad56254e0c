{% import "macros.html" as ui with context %}

{% macro day_picker(day, today) %}
<form class="row">
  {{ ui.field(empty_form, "day", t("Gün", "Day"), day, "date", min="2000-01-01", max=today) }}
  {{ ui.submit(t("Göster", "Show"), "secondary") }}
</form>
{% endmacro %}

{# Use it inside `<dl class="key-figures">`. #}
{% macro key_figure(label, value, unit) %}
<div class="card"><dt class="muted">{{ label }}</dt><dd><span class="amount">{{ value }}</span> <span class="muted">{{ unit }}</span></dd></div>
{% endmacro %}
