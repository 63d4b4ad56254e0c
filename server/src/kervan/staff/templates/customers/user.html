{% extends "customers/layout.html" %}
{% import "customers/labels.html" as labels %}
{% import "customers/parts.html" as parts with context %}
{% set user, blocks = overview.user, overview.blocks %}
{% set base_path = "/staff/users/" ~ user.id %}
{% block title %}{{ user.name }}{% endblock %}
{% block subtitle %}{{ parts.customer_link(overview.customer) }} · {{ labels.role_names.get(user.role, t("Bireysel", "Individual")) }}{% endblock %}
{% block actions %}
{% if user.role == "admin" and has_role("onboarding") %}<a class="button secondary" href="/staff/customers/admins/{{ user.id }}">{{ t("Yetki ve limitler", "Permissions and limits") }}</a>{% endif %}
{% endblock %}
{% block content %}
{% for origin, item in blocks.items() %}
<p class="banner warning">{{ t("Erişimi banka kapattı", "The bank blocked access") if origin == "staff" else t("Erişimi müşteri kendisi kapattı", "The customer closed their own access") }}: {{ [overview.actor_names.get(item.actor_id), item.created_at | datetime, item.reason] | select | join(" · ") }}</p>
{% endfor %}
<div class="columns">
  <div class="stack">
    {% for payment in overview.stoppable_payments %}
    {% call ui.card({
      "queued_transfer": t("Sırada bekleyen EFT", "Queued EFT"),
      "scheduled_transfer": t("Transfer talimatı", "Scheduled transfer"),
      "pending_approval": t("Onay bekleyen ödeme", "Payment awaiting approval"),
      "automatic_bill": t("Otomatik fatura ödemesi", "Automatic bill payment"),
      "bulk_payment": t("Toplu ödeme", "Bulk payment"),
      "saving_order": t("Birikim talimatı", "Saving order"),
    }.get(payment.kind, t("Bekleyen ödeme", "Waiting payment"))) %}
      {{ ui.details([
        (t("Alıcı", "Recipient"), payment.counterparty),
        (t("Tutar", "Amount"), payment.amount | money(payment.currency)),
        (t("Ödeme tarihi", "Due on"), payment.due_date and payment.due_date | date),
      ] | selectattr(1)) }}
      {% if has_role("support") %}
      {% call(form) ui.form(base_path ~ "/waiting-payments/" ~ payment.subject_id ~ "/stop") %}
        {{ ui.reason_field(form) }}
        {{ ui.submit(t("Ödemeyi durdur", "Stop payment"), "danger") }}
      {% endcall %}
      {% endif %}
    {% endcall %}
    {% endfor %}
    {% call ui.card(t("Kullanıcı", "User")) %}
      {{ ui.details([
        (t("Mobil erişim", "Mobile access"), ui.badge(t("Pasif", "Deactivated")) if not user.is_active else ui.badge(t("Kapalı", "Blocked"), "negative") if blocks else ui.badge(t("Açık", "Open"), "positive")),
        (t("T.C. kimlik no", "National ID"), user.national_id),
        (t("Doğum tarihi", "Date of birth"), user.birth_date and user.birth_date | date),
        (t("Telefon", "Phone"), user.phone | phone),
        (t("Etkin telefon", "Active phone"), overview.device.name if overview.device else t("Yok", "None")),
        (t("Şifre", "Password"), t("Henüz almadı", "Not set yet") if not user.password_hash else t("Geçici", "Temporary") if user.temporary_password_issued_at else t("Kendisi belirledi", "Chosen by the user")),
        (t("Oturum", "Session"), t("Açık", "Open") if overview.has_session else t("Yok", "None")),
        (t("Kilidin bitişi", "Locked until"), overview.locked_until and overview.locked_until | datetime),
      ] | selectattr(1)) }}
    {% endcall %}
    {% call ui.card(t("Girişler", "Sign-ins")) %}
      {{ parts.sign_in_table(overview.sign_ins) }}
      {{ ui.next_page(overview.next_cursor) }}
    {% endcall %}
  </div>
  {% if has_role("support") %}
  <div class="stack">
    {% call ui.card(t("Erişim", "Access")) %}
      <p class="muted">{{ t("Hemen uygulanır ve müşteriye SMS ile bildirilir. Kartlar ve talimatlar çalışmaya devam eder; erişim kapalıyken bekleyen ödemeleri bu sayfadan durdurabilirsiniz.", "Applies at once, and the customer is told by SMS. Cards and standing orders keep working; while access is blocked, you can stop waiting payments on this page.") }}</p>
      {% call(form) ui.form(base_path ~ "/access") %}
        {{ ui.reason_field(form) }}
        <div class="row">
          {{ ui.intent_button("unblock", t("Engeli kaldır", "Unblock access"), "primary") if "staff" in blocks else ui.intent_button("block", t("Erişimi kapat", "Block access"), "danger") }}
          {{ ui.intent_button("end_sessions", t("Oturumları kapat", "End sessions"), "secondary") if not blocks }}
          {{ ui.intent_button("clear_lock", t("Kilidi kaldır", "Clear the lock"), "secondary") if overview.locked_until }}
        </div>
      {% endcall %}
    {% endcall %}
    {% if "customer" in blocks %}
    {% call ui.card(t("Müşterinin isteğiyle yeniden aç", "Reopen at the customer's request")) %}
      {% call(form) ui.form(base_path ~ "/reopening") %}
        {{ ui.select(form, "channel", t("Müşteri nasıl talep etti?", "How did the customer ask?"), channel_names, hint=t("Yalnızca müşterinin kendi isteğiyle açılabilir.", "Only the customer's own request reopens it.")) }}
        {{ ui.reason_field(form) }}
        {{ ui.submit_for_approval() }}
      {% endcall %}
    {% endcall %}
    {% endif %}
    {% call ui.card(t("Telefonu düzelt", "Correct the phone")) %}
      {% call(form) ui.form(base_path ~ "/phone") %}
        {{ ui.field(form, "phone", t("Yeni cep telefonu", "New mobile phone"), type="tel", hint=t("İki numaraya da SMS gider. Geçici şifre varsa yeni numaraya yeniden gönderilir.", "Both numbers get an SMS. A temporary password is sent again, to the new one."), autocomplete="off") }}
        {{ ui.reason_field(form) }}
        {{ ui.submit_for_approval("secondary") }}
      {% endcall %}
    {% endcall %}
  </div>
  {% endif %}
</div>
{% endblock %}
