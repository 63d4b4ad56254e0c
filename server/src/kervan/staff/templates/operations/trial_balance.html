{% extends "layout.html" %}
{% import "operations/parts.html" as parts with context %}
{% import "operations/ledger_names.html" as names %}
{% block title %}{{ t("Mizan", "Trial balance") }}{% endblock %}
{% block subtitle %}{{ report.day | date }} · {{ t("şu ana kadarki kayıtlar", "entries so far") if report.day >= today else t("gün sonu", "end of day") }}{% endblock %}
{% block actions %}
<div class="row">
  {{ parts.day_picker(report.day, today) }}
  <a class="button primary" href="/staff/trial-balance/csv?day={{ report.day }}">{{ t("CSV indir", "Download CSV") }}</a>
</div>
{% endblock %}
{% block content %}
{% macro signed_balance(amount) -%}
{{ amount | abs | number }} <small class="muted balance-side">{% if amount %}{{ t("A", "Cr") if amount > 0 else t("B", "Dr") }}{% endif %}</small>
{%- endmacro %}
{% macro balance_row(name, balance) %}
<tr>
  <td>{{ name }}</td>
  <td class="numeric">{{ signed_balance(balance.opening_balance) }}</td>
  <td class="numeric">{{ balance.debit_total | number }}</td>
  <td class="numeric">{{ balance.credit_total | number }}</td>
  <td class="numeric">{{ signed_balance(balance.closing_balance) }}</td>
</tr>
{% endmacro %}
{% macro balance_group(title, balances, labels) %}
{% if balances %}
<tbody>
  <tr><th scope="rowgroup" colspan="5">{{ title }}</th></tr>
  {% for name, balance in balances.items() %}{{ balance_row(labels.get(name, name), balance) }}{% endfor %}
</tbody>
{% endif %}
{% endmacro %}
{% for currency, section in report.sections.items() %}
{% call ui.card() %}
  <div class="actions">
    <h2>{{ names.currencies[currency] }}</h2>
    {{ ui.badge(t("Denk", "Balanced"), "positive") if section.is_balanced else ui.badge(t("Denk değil", "Out of balance"), "negative") }}
  </div>
  <div class="table">
    <table class="ledger">
      <thead>
        <tr>
          <th scope="col">{{ t("Hesap", "Account") }}</th>
          {% for heading in (t("Açılış bakiyesi", "Opening balance"), t("Borç", "Debits"), t("Alacak", "Credits"), t("Kapanış bakiyesi", "Closing balance")) %}
          <th scope="col" class="numeric">{{ heading }}</th>
          {% endfor %}
        </tr>
      </thead>
      {{ balance_group(t("Bankanın hesapları", "The bank's accounts"), section.bank_accounts, names.bank_accounts) }}
      {{ balance_group(t("Müşteri toplamları", "Customer totals"), section.customer_totals, names.account_types) }}
      <tfoot>{{ balance_row(t("Toplam", "Total"), section.total) }}</tfoot>
    </table>
  </div>
{% endcall %}
{% else %}
{% call ui.card() %}
  {{ ui.empty(t("Bu tarihe kadar kayıt yok", "No entries up to this day"), t("Daha sonraki bir gün seçin.", "Choose a later day.")) }}
{% endcall %}
{% endfor %}
{% if report.sections %}<p class="muted">{{ t("B: borç bakiyesi. A: alacak bakiyesi.", "Dr: debit balance. Cr: credit balance.") }}</p>{% endif %}
{% endblock %}
