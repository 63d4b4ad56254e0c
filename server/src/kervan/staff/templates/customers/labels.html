{% macro account_name(account) -%}
{% if account.type == "credit_card" %}
{{- t("Kredi kartı hesabı", "Credit card account") -}}
{% elif account.type == "participation" %}
{{- t("Katılma hesabı", "Participation account") -}}
{% else %}
{{- {
  "TRY": t("TL hesabı", "TRY account"),
  "USD": t("Dolar hesabı", "US dollar account"),
  "EUR": t("Avro hesabı", "Euro account"),
  "XAU": t("Altın hesabı", "Gold account"),
  "XAG": t("Gümüş hesabı", "Silver account"),
}[account.currency] -}}
{% endif %}
{%- endmacro %}
