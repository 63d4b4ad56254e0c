{% extends "layout.html" %}
{% import "financing/labels.html" as labels %}
{% block title %}{{ t("Finansman", "Financing") }}{% endblock %}
{% block subtitle %}{{ t("En eski ödenmemiş taksitin yaşına göre gecikmeler", "Arrears by the age of the oldest unpaid installment") }}{% endblock %}
{% block content %}
{% set age_names = {
  "1-30": t("1–30 gün", "1–30 days"),
  "31-60": t("31–60 gün", "31–60 days"),
  "61-90": t("61–90 gün", "61–90 days"),
  "over-90": t("90 günden fazla", "Over 90 days"),
  "all": t("Tüm gecikmeler", "All arrears"),
} %}
{{ labels.tabs("arrears") }}
<div class="stack">
{% call ui.card() %}
  {% call ui.table([t("Gecikme", "Age"), t("Finansman sayısı", "Financings"), t("Geciken tutar", "Overdue amount")]) %}
    {% for group, total in report.totals.items() %}
    <tr>
      <td><a href="?age={{ group }}">{{ age_names[group] }}</a></td>
      <td>{{ total.loan_count }}</td>
      <td><strong>{{ total.amount | money("TRY") }}</strong></td>
    </tr>
    {% endfor %}
  {% endcall %}
{% endcall %}
{% call ui.card(age_names[age]) %}
  {% if report.loans %}
  {% call ui.table([t("Müşteri", "Customer"), t("Ürün", "Product"), t("Geciken tutar", "Overdue amount"), t("Taksit", "Installments"), t("Gün", "Days"), t("Otomatik ödeme", "Collection")]) %}
    {# A loan that was paid between the report's two queries has no arrears. #}
    {% for loan in report.loans if loan.id in report.arrears %}
    <tr>
      <td><a href="/staff/customers/{{ loan.customer_id }}">{{ report.customer_names[loan.customer_id] }}</a><br><small class="muted">{{ loan.reference }}</small></td>
      <td>{{ labels.product_name(loan) }}</td>
      <td><strong>{{ report.arrears[loan.id].amount | money("TRY") }}</strong></td>
      <td>{{ report.arrears[loan.id].installment_count }}</td>
      <td>{{ (report.today - loan.next_due_date).days }}</td>
      <td>{{ ui.badge(t("Açık", "On"), "positive") if loan.collection_account_id else ui.badge(t("Kapalı", "Off")) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(report.next_cursor, {"age": age}) }}
  {% else %}
  {{ ui.empty(t("Geciken finansman yok", "No financing is overdue"), t("Vadesi geçen taksitler ertesi gün burada görünür.", "A missed installment appears here the day after it was due.")) }}
  {% endif %}
{% endcall %}
</div>
{% endblock %}
