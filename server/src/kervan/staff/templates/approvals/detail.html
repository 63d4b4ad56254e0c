{% extends "layout.html" %}
{% import "approvals/parts.html" as parts with context %}
{% set approval = item.approval %}
{% set base_path = "/staff/approvals/" ~ approval.id %}
{% block title %}{{ kind.title }}{% endblock %}
{% block subtitle %}<a href="/staff/approvals">{{ t("Onaylar", "Approvals") }}</a>{% if approval.customer_id %} · <a href="/staff/customers/{{ approval.customer_id }}">{{ item.customer_name }}</a>{% endif %}{% endblock %}
{% block actions %}{{ parts.status_badge(approval.status) }}{% endblock %}
{% block content %}
<div class="columns">
  {% call ui.card(t("İstenen değişiklik", "Requested change")) %}
    {{ ui.details(rows) }}
  {% endcall %}
  <div class="stack">
    {% call ui.card(t("Talep", "Request")) %}
      {{ ui.details([
        (t("Talep eden müşteri", "Requesting customer") if approval.user_id else t("Talep eden", "Requested by"), item.requester_name),
        (t("Tarih", "Date"), approval.created_at | datetime),
        (t("Gerekçe", "Reason"), approval.reason),
        (t("Karar veren", "Decided by"), item.decider_name),
        (t("Sonuçlanma tarihi", "Closed"), approval.closed_at and approval.closed_at | datetime),
        (t("Ret gerekçesi", "Reason for rejection"), approval.rejection_reason),
      ] | selectattr(1)) }}
    {% endcall %}
    {% if approval.status == "pending" and approval.staff_user_id == staff_user.id %}
    {% call ui.card(t("İkinci çalışan bekleniyor", "Waiting for a second employee")) %}
      <p class="muted">{{ t("Kendi talebinizi onaylayamazsınız. Onaylanana kadar hiçbir şey değişmez.", "You cannot approve your own request. Nothing changes until it is approved.") }}</p>
      {{ ui.action_button(base_path ~ "/withdraw", t("Talebi geri çek", "Withdraw request"), "secondary") }}
    {% endcall %}
    {% elif approval.status == "pending" and has_role(kind.role) %}
    {% call ui.card(t("Kararınız", "Your decision")) %}
      {% if kind.approval_hint %}<p class="banner info">{{ kind.approval_hint }}</p>{% endif %}
      <p class="muted">{{ t("Onayladığınızda her şey yeniden kontrol edilir ve değişiklik hemen uygulanır.", "When you approve, everything is checked again and the change takes effect at once.") }}</p>
      {{ ui.action_button(base_path ~ "/approve", t("Onayla", "Approve")) }}
      {% call(form) ui.form(base_path ~ "/reject") %}
        {{ ui.textarea(form, "reason", t("Ret gerekçesi", "Reason for rejection")) }}
        {{ ui.submit(t("Reddet", "Reject"), "danger") }}
      {% endcall %}
    {% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
