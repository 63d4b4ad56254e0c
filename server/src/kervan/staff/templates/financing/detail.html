{% extends "layout.html" %}
{% import "financing/labels.html" as labels %}
{% block title %}{{ overview.customer.name }}{% endblock %}
{% block subtitle %}<a href="/staff/customers/{{ overview.customer.id }}">{{ t("Müşteri no", "Customer number") }} {{ overview.customer.customer_number }}</a> · {{ overview.application.reference }}{% endblock %}
{% block actions %}{{ labels.status_badge(overview.application.status) }}{% endblock %}
{% block content %}
{% set application = overview.application %}
{% set base_path = "/staff/financing/" ~ application.id %}
<div class="columns">
  <div class="stack">
    {% call ui.card(labels.product_name(application)) %}
      <p class="amount">{{ application.principal | money("TRY") }}</p>
      {{ ui.details([
        (t("Mal bedeli", "Purchase price"), application.price | money("TRY")),
        (t("Mal", "Goods"), application.goods_description or "–"),
        (t("Finanse edilebilecek en yüksek tutar", "Most that can be financed"), overview.max_amount | money("TRY")),
        (t("Finansmanın bedele oranı", "Financing-to-price ratio"), labels.percent(application.principal / application.price)),
        (t("Vade", "Term"), labels.term(application)),
        (t("Aylık kâr oranı", "Monthly profit rate"), labels.percent(application.monthly_profit_rate)),
        (t("Yıllık maliyet oranı", "Annual cost rate"), labels.percent(overview.annual_cost_rate)),
        (t("Aylık taksit", "Monthly installment"), application.installment_amount | money("TRY")),
        (t("Toplam ödeme", "Total payable"), application.total_amount | money("TRY")),
        (t("Başvuru", "Submitted"), application.created_at | datetime),
      ]) }}
    {% endcall %}
    {% if application.product == "housing" and not application.is_commercial %}
    {% call ui.card(t("Konut beyanı", "Housing declaration")) %}
      {% set undeclared = t("Beyan edilmedi", "Not declared") %}
      {{ ui.details([
        (t("Enerji sınıfı", "Energy class"), {"a_or_b": t("A veya B", "A or B"), "c": "C", "other": t("Diğer", "Other"), none: undeclared}[application.energy_class]),
        (t("Ailenin konutu var", "The family owns a home"), {true: t("Evet", "Yes"), false: t("Hayır", "No"), none: undeclared}[application.owns_home]),
      ]) }}
    {% endcall %}
    {% endif %}
    {% include "financing/documents.html" %}
    {% call ui.card(t("Satıcı", "Seller")) %}
      {{ ui.details([
        (t("Beyan edilen ad", "Declared name"), application.seller_name),
        (t("Hesap sahibi", "Account holder"), overview.seller_account_holder or t("Başka bankada, görülemiyor", "Not visible (another bank)")),
        ("IBAN", application.seller_iban | iban),
        (t("Banka", "Bank"), overview.seller_bank_name or "–"),
      ]) }}
    {% endcall %}
  </div>
  <div class="stack">
    {% call ui.card(t("Ödeme gücü", "Affordability")) %}
      {% if overview.overdue_loan_count %}
      <p class="banner warning">{{ t("Müşterinin gecikmiş taksidi var.", "The customer has an overdue installment.") }}</p>
      {% endif %}
      {{ ui.details([
        (t("Beyan edilen aylık gelir", "Declared monthly income"), application.monthly_income | money("TRY")),
        (t("Diğer finansmanların taksitleri", "Installments of other financing"), overview.other_installments_amount | money("TRY")),
        (t("Tüm taksitlerin gelire oranı", "Debt-to-income ratio"), labels.percent(overview.installments_to_income_ratio)),
      ]) }}
    {% endcall %}
    {% call ui.card(t("Karar", "Decision")) %}
      {% if application.status in ("submitted", "reviewing") and not has_role("credit") %}
        <p class="muted">{{ t("Başvuru karar bekliyor.", "The application awaits a decision.") }}</p>
      {% elif application.status == "submitted" %}
        <p class="muted">{{ t("Müşteriye başvurusunun incelendiği bildirilir.", "The customer is notified that the application is being reviewed.") }}</p>
        {{ ui.action_button(base_path ~ "/review", t("İncelemeye al", "Start review")) }}
      {% elif application.status == "reviewing" %}
        {% if overview.pending_approval %}
        <p class="banner info"><a href="/staff/approvals/{{ overview.pending_approval.id }}">{{ t("Teklif, ikinci çalışanın onayını bekliyor.", "The offer is waiting for a second employee.") }}</a></p>
        {% else %}
        <p class="muted">{{ t("Daha düşük bir tutar veya başka bir vade de teklif edebilirsiniz. Teklif, ikinci bir çalışan onayladığında müşteriye iletilir.", "You can also offer a smaller amount or another term. The customer gets the offer once a second employee approves it.") }}</p>
        {% call(form) ui.form(base_path ~ "/approve") %}
          {{ ui.field(form, "amount", t("Teklif tutarı (TL)", "Offered amount (TRY)"), [application.principal, overview.max_amount] | min | number, inputmode="decimal") }}
          {{ ui.field(form, "term_months", t("Vade (ay)", "Term (months)"), application.term_months, type="number", min=1, max=120) }}
          {{ ui.submit(t("Teklifi onaya gönder", "Send offer for approval")) }}
        {% endcall %}
        {% endif %}
        {% call(form) ui.form(base_path ~ "/reject") %}
          {{ ui.textarea(form, "reason", t("Ret gerekçesi", "Rejection reason"), hint=t("Müşteri bu metni görür.", "The customer sees this text."), maxlength=100) }}
          {{ ui.submit(t("Reddet", "Reject"), "danger") }}
        {% endcall %}
      {% else %}
        {{ ui.details([
          (t("Karar tarihi", "Decided"), application.decided_at and application.decided_at | datetime),
          (t("Başvurulan tutar", "Amount applied for"), application.requested_principal and application.requested_principal | money("TRY")),
          (t("Başvurulan vade (ay)", "Term applied for (months)"), application.requested_term_months),
          (t("Ret gerekçesi", "Rejection reason"), application.reject_reason),
          (t("Teklifin son geçerlilik tarihi", "Offer valid until"), application.offer_expires_at and application.offer_expires_at | datetime),
          (t("Kabul", "Accepted"), application.accepted_at and application.accepted_at | datetime),
          (t("Kapanış", "Closed"), application.closed_at and application.closed_at | datetime),
        ] | selectattr(1)) }}
      {% endif %}
    {% endcall %}
  </div>
</div>
{% endblock %}
