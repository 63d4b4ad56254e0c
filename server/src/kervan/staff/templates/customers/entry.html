{% extends "customers/layout.html" %}
{% import "customers/labels.html" as labels %}
{% import "customers/parts.html" as parts with context %}
{% import "operations/ledger_names.html" as ledger_names %}
{% set entry, payment = overview.entry, overview.payment %}
{% set main = entry.main_posting %}
{% set customer = entry.get_customer(main) %}
{% block title %}{{ labels.posting_kind(main.kind) }}{% endblock %}
{% block subtitle %}{% if customer %}{{ parts.customer_link(customer) }} · {% endif %}{{ main.posted_at | datetime }}{% endblock %}
{% block actions %}
{% if main.subject_type == "correction" %}<a class="button secondary" href="/staff/entries/{{ main.subject_id }}">{{ t("Düzeltilen işlemi aç", "Open the corrected entry") }}</a>{% endif %}
{% endblock %}
{% block content %}
<div class="columns wide-first">
  <div class="stack">
    {% call ui.card() %}
      <p class="amount">{{ main.amount | money(main.currency) }}</p>
      {{ ui.details([
        (t("Karşı taraf", "Counterparty"), main.counterparty),
        (t("Gönderen IBAN", "Sender's IBAN"), payment and payment.from_iban | iban),
        (t("Alıcı IBAN", "Recipient's IBAN"), payment and payment.to_iban | iban),
        (t("Açıklama", "Description"), main.description),
        (t("Referans", "Reference"), payment and payment.reference),
        (t("Tarih", "Date"), main.posted_at | datetime),
      ] | selectattr(1)) }}
    {% endcall %}
    {% call ui.card(t("Muhasebe kaydı", "Journal entry")) %}
      {% call ui.table([t("Hesap", "Account"), t("Tür", "Kind"), t("Tutar", "Amount")]) %}
        {% for posting in entry.postings %}
        <tr>
          <td>{% if posting.account_id %}<a href="/staff/accounts/{{ posting.account_id }}">{{ entry.get_customer(posting).name }}</a><br><small class="muted">{{ entry.accounts[posting.account_id].iban | iban }}</small>{% else %}{{ ledger_names.bank_accounts.get(posting.bank_account, posting.bank_account) }}<br><small class="muted">{{ t("Banka hesabı", "The bank's account") }}</small>{% endif %}</td>
          <td>{{ labels.posting_kind(posting.kind) }}</td>
          <td>{{ parts.signed_amount(posting) }}</td>
        </tr>
        {% endfor %}
      {% endcall %}
    {% endcall %}
  </div>
  {% call ui.card(t("Düzeltme", "Correction")) %}
    {% if overview.ineligibility_reason %}
    <p class="muted">{{ overview.ineligibility_reason }}</p>
    {% if entry.reversal_id %}<a class="button secondary" href="/staff/entries/{{ entry.reversal_id }}">{{ t("Ters kaydı aç", "Open the reversal") }}</a>{% endif %}
    {% elif overview.pending_correction %}
    <p class="muted">{{ t("Bir düzeltme ikinci çalışanın onayını bekliyor.", "A correction awaits a second employee.") }}</p>
    <a class="button secondary" href="/staff/approvals/{{ overview.pending_correction.id }}">{{ t("Talebi aç", "Open the request") }}</a>
    {% else %}
    <p class="muted">{{ t("Ters kayıt, ücreti dâhil tüm işlemi geri alır. Bankadan çıkmış bir tutarı, geri dönene kadar bankanın düzeltme hesabı karşılar.", "A reversing entry undoes the whole transaction, with its fee. The bank's corrections account covers money that has left the bank, until it comes back.") }}</p>
    {% if has_role("support") %}
    {% call(form) ui.form("/staff/entries/" ~ entry.id ~ "/correction") %}
      {{ ui.reason_field(form) }}
      {{ ui.checkbox(form, "is_borne_by_bank", t("Alıcıdan geri alma; tutarı banka karşılasın", "Leave the recipient's account; the bank bears the amount")) if entry.customers | length > 1 }}
      {{ ui.submit_for_approval() }}
    {% endcall %}
    {% endif %}
    {% endif %}
  {% endcall %}
</div>
{% endblock %}
