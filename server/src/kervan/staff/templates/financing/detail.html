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
        (t("Finansmanın bedele oranı", "Financing-to-price ratio"), labels.percent(application.principal / application.price)),
        (t("Vade", "Term"), labels.term(application)),
        (t("Aylık kâr oranı", "Monthly profit rate"), labels.percent(application.monthly_profit_rate)),
        (t("Aylık taksit", "Monthly installment"), application.installment_amount | money("TRY")),
        (t("Toplam ödeme", "Total payable"), application.total_amount | money("TRY")),
        (t("Başvuru", "Submitted"), application.created_at | datetime),
      ]) }}
    {% endcall %}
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
      {% if application.status == "submitted" %}
        <p class="muted">{{ t("Müşteriye başvurusunun incelendiği bildirilir.", "The customer is notified that the application is being reviewed.") }}</p>
        {{ ui.action_button(base_path ~ "/review", t("İncelemeye al", "Start review")) }}
      {% elif application.status == "reviewing" %}
        <p class="muted">{{ t("Onayladığınızda müşteriye teklif iletilir. Satıcıya ödeme, müşteri kabul ettiğinde yapılır.", "Approving sends the customer an offer. The seller is paid when the customer accepts it.") }}</p>
        {{ ui.action_button(base_path ~ "/approve", t("Onayla", "Approve")) }}
        {% call(form) ui.form(base_path ~ "/reject") %}
          {{ ui.textarea(form, "reason", t("Ret gerekçesi", "Rejection reason"), hint=t("Müşteri bu metni görür.", "The customer sees this text."), maxlength=100) }}
          {{ ui.submit(t("Reddet", "Reject"), "danger") }}
        {% endcall %}
      {% else %}
        {{ ui.details([
          (t("Karar tarihi", "Decided"), application.decided_at and application.decided_at | datetime),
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
