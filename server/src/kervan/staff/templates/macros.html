{# Every page imports these macros as `ui`. #}

{# A POST form. The call block receives its FormState, with the submitted values after an error. #}
{% macro form(action, class="") %}
<form method="post" action="{{ action }}" class="{{ class }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {{ caller(submitted_form if submitted_form.action == action else empty_form) }}
</form>
{% endmacro %}

{# Renders the `form_id` field that the action passes to `consume_form_id`. #}
{% macro form_id() %}
<input type="hidden" name="form_id" value="{{ generate_id() }}">
{% endmacro %}

{% macro _labelled(form, name, label, hint) %}
<div class="field">
  <label><span>{{ label }}</span>{{ caller() }}</label>
  {% if name in form.field_errors %}<small class="negative">{{ form.field_errors[name] }}</small>{% endif %}
  {% if hint %}<small class="muted">{{ hint }}</small>{% endif %}
</div>
{% endmacro %}

{% macro _control(form, name, required) -%}
name="{{ name }}"{{ " required" if required }}{% if name in form.field_errors %} aria-invalid="true"{% endif %}
{%- endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro field(form, name, label, value="", type="text", hint=none, required=true) %}
{% set attributes = kwargs %}
{% call _labelled(form, name, label, hint) %}
<input type="{{ type }}" {{ _control(form, name, required) }} value="{{ form.values.get(name, value) if type != 'password' }}"{{ attributes | xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro textarea(form, name, label, hint=none, required=true, maxlength=200) %}
{% call _labelled(form, name, label, hint) %}
<textarea {{ _control(form, name, required) }} rows="3" maxlength="{{ maxlength }}">{{ form.values.get(name, "") }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` maps each value to its label. #}
{% macro select(form, name, label, options, value="", hint=none) %}
{% call _labelled(form, name, label, hint) %}
<select {{ _control(form, name, true) }}>
  {% if not value %}<option value="">{{ t("Seçin", "Choose") }}</option>{% endif %}
  {% for option, text in options.items() %}
  <option value="{{ option }}"{{ " selected" if option == form.values.get(name, value) }}>{{ text }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro checkbox(form, name, label, checked=false, required=false) %}
<label class="checkbox">
  <input type="checkbox" {{ _control(form, name, required) }} value="true"{{ " checked" if (name in form.values if form.action else checked) }}>
  <span>{{ label }}</span>
</label>
{% endmacro %}

{# `variant` is primary, secondary, danger or link. #}
{% macro submit(label, variant="primary") %}
<button class="button {{ variant }}">{{ label }}</button>
{% endmacro %}

{% macro submit_for_approval(variant="primary") %}
{{ submit(t("Onaya gönder", "Send for approval"), variant) }}
{% endmacro %}

{# A submit button that sends `intent`, for a form with several actions. #}
{% macro intent_button(intent, label, variant) %}
<button class="button {{ variant }}" name="intent" value="{{ intent }}">{{ label }}</button>
{% endmacro %}

{# It is a textarea so that Enter does not submit the form with its first button. #}
{% macro reason_field(form) %}
{{ textarea(form, "reason", t("Gerekçe", "Reason"), hint=t("Denetim kaydına yazılır; müşteri görmez.", "Goes into the audit trail. The customer does not see it.")) }}
{% endmacro %}

{% macro action_button(action, label, variant="primary") %}
{% call(_) form(action) %}{{ submit(label, variant) }}{% endcall %}
{% endmacro %}

{% macro card(title=none) %}
<section class="card">
  {% if title %}<h2>{{ title }}</h2>{% endif %}
  {{ caller() }}
</section>
{% endmacro %}

{# `rows` is a list of (label, value). #}
{% macro details(rows) %}
<dl class="details">
  {% for label, value in rows %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endfor %}
</dl>
{% endmacro %}

{# The call block renders the rows. #}
{% macro table(headings) %}
<div class="table">
  <table>
    <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{# `tone` is positive, negative, warning, info or muted. #}
{% macro badge(label, tone="muted") -%}
<span class="badge {{ tone }}">{{ label }}</span>
{%- endmacro %}

{# `items` is a list of (URL, label, is_current). #}
{% macro tabs(items) %}
<nav class="tabs" aria-label="{{ t('Bölümler', 'Sections') }}">
  {% for address, label, is_current in items %}
  <a href="{{ address }}"{% if is_current %} aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro empty(title, hint) %}
<div class="empty"><strong>{{ title }}</strong><p class="muted">{{ hint }}</p></div>
{% endmacro %}

{% macro next_page(cursor, query={}, path="") %}
{% if cursor %}
<a class="button secondary" href="{{ path }}?{{ dict(query, cursor=cursor) | urlencode }}">{{ t("Daha eski kayıtlar", "Older records") }}</a>
{% endif %}
{% endmacro %}

{% macro messages() %}
{% if notice %}<p class="banner positive" role="status">{{ notice }}</p>{% endif %}
{% if submitted_form.error %}<p class="banner negative" role="alert">{{ submitted_form.error }}</p>{% endif %}
{% endmacro %}

{% macro brand() %}
<a class="brand" href="/staff">
  <img src="/staff/static/mark.svg" alt="" width="32" height="32">
  <span>Kervan<small>{{ t("Personel konsolu", "Staff console") }}</small></span>
</a>
{% endmacro %}

{% macro language_switch(return_path) %}
{% call(_) form("/staff/language") %}
<input type="hidden" name="return_path" value="{{ return_path }}">
<button class="button link" name="language" value="{{ t('en', 'tr') }}" lang="{{ t('en', 'tr') }}">{{ t("English", "Türkçe") }}</button>
{% endcall %}
{% endmacro %}
