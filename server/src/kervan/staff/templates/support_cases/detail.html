{% extends "layout.html" %}
{% import "support_cases/parts.html" as parts with context %}
{% set case, user, posting = overview.case, overview.user, overview.posting %}
{% set customer_path = "/staff/customers/" ~ case.customer_id %}
{% block title %}{{ parts.topics[case.topic] }}{% endblock %}
{% block subtitle %}<a href="/staff/support-cases">{{ t("Destek talepleri", "Support cases") }}</a> · {{ case.reference }}{% endblock %}
{% block actions %}{{ parts.status_badge(case, overview.now) }}{% endblock %}
{% block content %}
<div class="columns wide-first">
  {% call ui.card(t("Yazışma", "Conversation")) %}
    {% for message in overview.messages %}
    <article class="message{{ ' from-bank' if message.staff_user_id }}">
      <small class="muted"><strong>{{ overview.staff_names.get(message.staff_user_id, user.name) }}</strong> · {{ message.created_at | datetime }}</small>
      <p>{{ message.text }}</p>
    </article>
    {% endfor %}
    {% if overview.pending_upholding %}
    <p class="banner warning"><a href="/staff/approvals/{{ overview.pending_upholding.id }}">{{ t("İtirazın kabulü ikinci bir çalışanın onayını bekliyor.", "Upholding the dispute awaits a second employee.") }}</a></p>
    {% endif %}
    {% if has_role("support") %}
    {% call(form) ui.form("/staff/support-cases/" ~ case.id ~ "/reply") %}
      <input type="hidden" name="message_count" value="{{ overview.messages | length }}">
      {{ ui.textarea(form, "message", t("Yanıtınız", "Your reply"), hint=t("Müşteri bu metni uygulamada okur; adınızı görmez.", "The customer reads this in the app, without your name."), maxlength=2000) }}
      <div class="row">
        {% if overview.is_undecided_dispute %}
        {{ ui.intent_button("uphold", t("Kabul için onaya gönder", "Ask to uphold"), "primary") if not overview.pending_upholding }}
        {{ ui.intent_button("decline", t("İtirazı reddet", "Decline dispute"), "danger") }}
        {% else %}
        {{ ui.intent_button("answer", t("Yanıtla ve kapat", "Answer and close") if case.status == "open" else t("Gönder", "Send"), "primary") }}
        {% endif %}
        {{ ui.intent_button("update", t("Gönder, açık kalsın", "Send and keep open"), "secondary") if case.status == "open" }}
      </div>
    {% endcall %}
    {% endif %}
  {% endcall %}
  <div class="stack">
    {% call ui.card(t("Müşteri", "Customer")) %}
      {{ ui.details([
        (t("Ad", "Name"), overview.customer.name),
        (t("Gönderen", "From"), user.name if user.role),
        (t("Telefon", "Phone"), user.phone | phone),
        (t("Mobil erişim", "Mobile access"), ui.badge(t("Kapalı", "Blocked"), "negative") if overview.is_blocked else ui.badge(t("Açık", "Open"), "positive")),
        (t("Son yanıt tarihi", "Deadline"), case.due_at | datetime),
      ] | selectattr(1)) }}
      <div class="row">
        <a class="button secondary" href="{{ customer_path }}">{{ t("Müşteri sayfası", "Customer page") }}</a>
        <a class="button secondary" href="/staff/users/{{ user.id }}">{{ t("Erişimi yönet", "Manage access") }}</a>
      </div>
    {% endcall %}
    {% if posting %}
    {% call ui.card(t("İlgili işlem", "Transaction")) %}
      <p class="amount">{{ posting.amount | money(posting.currency) }}</p>
      {{ ui.details([
        (t("Karşı taraf", "Counterparty"), posting.counterparty),
        (t("Açıklama", "Description"), posting.description),
        (t("Tarih", "Date"), posting.posted_at | datetime),
      ] | selectattr(1)) }}
      <a class="button secondary" href="/staff/entries/{{ posting.entry_id }}">{{ t("İşlemi aç", "Open the transaction") }}</a>
    {% endcall %}
    {% endif %}
    {% if overview.dispute_rows %}
    {% call ui.card(t("İtiraz", "Dispute")) %}{{ ui.details(overview.dispute_rows) }}{% endcall %}
    {% endif %}
  </div>
</div>
{% endblock %}
