{% extends "layout.html" %}
{% block title %}{{ overview.customer.name }}{% endblock %}
{% block subtitle %}<a href="/staff/customers/{{ overview.customer.id }}">{{ t("Müşteri no", "Customer number") }} {{ overview.customer.customer_number }}</a>{% endblock %}
{% block content %}
{% import "cards/parts.html" as parts with context %}
{% set application = overview.application %}
{% set base_path = "/staff/cards/" ~ application.id %}
<div class="columns">
  {% call ui.card(parts.kind_name(application)) %}
    <p class="amount">{{ application.requested_limit | money("TRY") }}</p>
    {% if overview.overdue_cards %}
    <p class="banner warning">{{ t("Müşterinin gecikmiş kart borcu var.", "The customer has an overdue card payment.") }}</p>
    {% endif %}
    {{ ui.details([
      (t("Durum", "Status"), parts.status_badge(application.status)),
      (t("Kart sahibi", "Holder"), application.holder_name),
      (t("Mevcut limit", "Current limit"), overview.current_limit and overview.current_limit | money("TRY")),
      (t("Beyan edilen aylık gelir", "Declared monthly income"), application.monthly_income | money("TRY")),
      (t("Bu gelirle yasal üst sınır", "Legal cap at this income"), application.status == "pending" and overview.max_limit is not none and overview.max_limit | money("TRY")),
      (t("Başvuru", "Submitted"), application.created_at | datetime),
    ] | selectattr(1)) }}
  {% endcall %}
  {% call ui.card(t("Karar", "Decision")) %}
    {% if application.status != "pending" %}
      {{ ui.details([
        (t("Karar tarihi", "Decided"), application.decided_at | datetime),
        (t("Onaylanan limit", "Approved limit"), application.approved_limit and application.approved_limit | money("TRY")),
        (t("Doğrulanan aylık gelir", "Verified monthly income"), application.verified_income and application.verified_income | money("TRY")),
        (t("Ret gerekçesi", "Rejection reason"), application.rejection_reason),
      ] | selectattr(1)) }}
    {% elif overview.pending_approval %}
      <p><a href="/staff/approvals/{{ overview.pending_approval.id }}">{{ t("İkinci çalışanın onayı bekleniyor", "Waiting for a second employee") }}</a></p>
    {% elif has_role("credit") %}
      {% call(form) ui.form(base_path ~ "/approve") %}{{ parts.limit_fields(form) }}{% endcall %}
      {% call(form) ui.form(base_path ~ "/reject") %}
        {{ ui.textarea(form, "reason", t("Ret gerekçesi", "Rejection reason"), hint=t("Müşteri bu metni görür.", "The customer sees this text.")) }}
        {{ ui.submit(t("Reddet", "Reject"), "danger") }}
      {% endcall %}
    {% else %}
      <p class="muted">{{ t("Başvuru karar bekliyor.", "The application awaits a decision.") }}</p>
    {% endif %}
  {% endcall %}
</div>
{% endblock %}
