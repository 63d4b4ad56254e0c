{% import "macros.html" as ui %}

{% macro product_name(application) -%}
{{ {
  "general_goods": t("İşletme", "Business") if application.is_commercial else t("İhtiyaç", "General goods"),
  "vehicle": t("Ticari taşıt", "Commercial vehicle") if application.is_commercial else t("Taşıt", "Vehicle"),
  "housing": t("İş yeri", "Business premises") if application.is_commercial else t("Konut", "Housing"),
}[application.product] }}
{%- endmacro %}

{% macro status_badge(status) -%}
{{ ui.badge(*{
  "submitted": (t("Yeni", "New"), "warning"),
  "reviewing": (t("İnceleniyor", "In review"), "info"),
  "approved": (t("Teklif verildi", "Offer made"), "positive"),
  "rejected": (t("Reddedildi", "Rejected"), "negative"),
  "accepted": (t("Kullandırıldı", "Accepted"), "positive"),
  "cancelled": (t("Geri çekildi", "Withdrawn"), "muted"),
  "expired": (t("Teklifin süresi doldu", "Offer expired"), "muted"),
  "payment_failed": (t("Satıcıya ödenemedi", "Seller not paid"), "negative"),
}[status]) }}
{%- endmacro %}

{% macro term(application) -%}
{{ application.term_months }} {{ t("ay", "month" if application.term_months == 1 else "months") }}
{%- endmacro %}

{% macro percent(ratio) -%}
{{ t("%", "") }}{{ (ratio * 100) | number }}{{ t("", "%") }}
{%- endmacro %}

{% macro tabs(current) %}
{{ ui.tabs([
  ("/staff/financing", t("Bekleyenler", "Waiting"), current == "waiting"),
  ("/staff/financing?view=decided", t("Sonuçlananlar", "Decided"), current == "decided"),
  ("/staff/financing/arrears", t("Gecikmeler", "Arrears"), current == "arrears"),
]) }}
{% endmacro %}
