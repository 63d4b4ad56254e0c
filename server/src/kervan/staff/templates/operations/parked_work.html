{% extends "layout.html" %}
{% block title %}{{ t("Takılan işler", "Parked work") }}{% endblock %}
{% block subtitle %}{{ t("Art arda başarısız olduğu için artık kendiliğinden denenmeyen işler", "Work that kept failing, and is no longer retried by itself") }}{% endblock %}
{% block actions %}
{% if page.total_count > 1 and has_role("operations") %}
{{ ui.action_button("/staff/parked/retry-all", t("Tümünü yeniden dene (%d)", "Retry all (%d)") | format(page.total_count)) }}
{% endif %}
{% endblock %}
{% block content %}
{% set topic_names = {
  "bill_payment.submit": t("Kurum ödemesi", "Bill payment"),
  "transfer.submit": t("EFT veya FAST", "EFT or FAST"),
  "transfer.send_queued": t("Sıradaki EFT", "Queued EFT"),
  "qr.submit_order": t("Karekodlu işlem", "QR transaction"),
  "qr.cancel_atm_session": t("ATM işleminin iptali", "ATM cancellation"),
  "automatic_payments.collect": t("Otomatik ödemeler", "Automatic payments"),
  "participation.settle": t("Katılma hesabı vadesi", "Participation maturity"),
} %}
{% set queue_names = {
  "payments": t("Ödeme", "Payment"),
  "batch_payments": t("Ödeme", "Payment"),
  "sms": "SMS",
  "push": t("Anlık bildirim", "Push notification"),
  "bulk_files": t("Toplu ödeme", "Bulk payment"),
} %}
{% macro cause(message) -%}
{% if message.error_type != "GatewayError" %}{{ ui.badge(t("Sunucu hatası", "Server error"), "negative") }}
{% elif message.error_status and message.error_status < 500 %}{{ ui.badge(t("İstek kabul edilmedi", "Request not accepted"), "negative") }}
{% else %}{{ ui.badge(t("Servise ulaşılamadı", "Service unreachable"), "warning") }}{% endif %}
{%- endmacro %}
{% call ui.card() %}
  {% if page.items %}
  {% call ui.table([t("İş", "Item"), t("Müşteri", "Customer"), t("Neden", "Cause")] + ([t("İşlem", "Action")] if has_role("operations") else [])) %}
    {% for item in page.items %}
    {% set message = item.message %}
    {% set item_path = "/staff/parked/" ~ message.id %}
    <tr>
      <td class="nowrap">
        <strong>{{ topic_names.get(message.topic) or queue_names.get(message.queue, t("Zamanlanmış iş", "Scheduled job")) }}</strong><br>
        <small class="muted">{{ message.reference or message.topic }}</small>
      </td>
      <td>
        {% if item.customer %}<a href="/staff/customers/{{ item.customer.id }}">{{ item.customer.name }}</a>{% else %}<span class="muted">—</span>{% endif %}
        {% if item.payment %}<br><small class="muted">{{ item.payment.amount | money("TRY") }} → {{ item.payment.recipient_name }}</small>{% endif %}
      </td>
      <td class="nowrap">
        {{ cause(message) }}<br>
        <small class="muted">{{ "HTTP " ~ message.error_status if message.error_status else message.error_type }} · {{ message.parked_at | datetime }}</small>
      </td>
      {% if has_role("operations") %}
      <td>
        <div class="row-actions nowrap">
          {% if item.payment %}{{ ui.action_button(item_path ~ "/refund", t("İade et", "Refund"), "danger") }}{% endif %}
          {% if item.can_discard %}{{ ui.action_button(item_path ~ "/discard", t("Sil", "Discard"), "danger") }}{% endif %}
          {{ ui.action_button(item_path ~ "/retry", t("Yeniden dene", "Retry"), "secondary") }}
        </div>
      </td>
      {% endif %}
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(page.next_cursor) }}
  {% else %}
  {{ ui.empty(t("Takılan iş yok", "Nothing is parked"), t("Gönderilemeyen ödemeler, mesajlar ve zamanlanmış işler burada görünür.", "Payments, messages and scheduled jobs that cannot be completed appear here.")) }}
  {% endif %}
{% endcall %}
{% if page.items %}
<p class="muted">{{ t("Yeniden denenen ödeme aynı referansla gider, iki kez ödenmez. İade, ana sistem ödemediğini doğrularsa yapılır.", "A retried payment keeps its reference, so it is never paid twice. A refund is made only if the core service confirms that it never paid.") }}</p>
{% endif %}
{% endblock %}
