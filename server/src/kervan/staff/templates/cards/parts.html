{% macro tabs(current) %}
{{ ui.tabs([
  ("/staff/cards", t("Bekleyen başvurular", "Waiting applications"), current == "waiting"),
  ("/staff/cards?view=decided", t("Sonuçlananlar", "Decided"), current == "decided"),
  ("/staff/cards/arrears", t("Gecikmedeki kartlar", "Arrears"), current == "arrears"),
]) }}
{% endmacro %}

{% macro kind_name(application) -%}
{{ t("Limit artışı", "Higher limit") if application.card_id else t("Yeni kredi kartı", "New credit card") }}
{%- endmacro %}

{% macro status_badge(status) -%}
{{ ui.badge(*{
  "pending": (t("Bekliyor", "Waiting"), "warning"),
  "approved": (t("Onaylandı", "Approved"), "positive"),
  "rejected": (t("Reddedildi", "Rejected"), "negative"),
  "withdrawn": (t("Geri çekildi", "Withdrawn"), "muted"),
}[status]) }}
{%- endmacro %}

{% macro limit_fields(form) %}
{{ ui.field(form, "verified_income", t("Doğrulanan aylık gelir (TL)", "Verified monthly income (TRY)"), inputmode="decimal") }}
{{ ui.field(form, "limit", t("Kart limiti (TL)", "Card limit (TRY)"), inputmode="decimal") }}
{{ ui.submit(t("Onaya gönder", "Send for approval")) }}
{% endmacro %}
