{% extends "layout.html" %}
{% import "operations/parts.html" as parts with context %}
{% block title %}{{ t("Mutabakat", "Reconciliation") }}{% endblock %}
{% block subtitle %}{{ t("Defter kayıtları ile ana bankacılık sisteminin günlük listesi", "The ledger against the core service's daily list") }}{% endblock %}
{% block actions %}{{ parts.day_picker(day, today) }}{% endblock %}
{% block content %}
{% set channels = {
  "bill": t("Kurum ödemesi", "Bill payment"),
  "interbank": t("EFT ve FAST", "EFT and FAST"),
  "card": t("Kart", "Card"),
  "atm": "ATM",
  "branch": t("Şube", "Branch"),
} %}
{% set kinds = {
  "missing_at_core": (t("Ana sistemde yok", "Missing at the core"), "warning"),
  "missing_in_ledger": (t("Defterde yok", "Missing in the ledger"), "negative"),
  "amount_differs": (t("Tutar farklı", "Amount differs"), "negative"),
} %}
{% macro side_amount(amount, currency) -%}
{% if amount is none %}<span class="muted">{{ t("Kayıt yok", "No record") }}</span>{% else %}{{ "+" if amount > 0 }}{{ amount | money(currency) }}{% endif %}
{%- endmacro %}
{% if result is none %}
{% call ui.card() %}
  {{ ui.empty(t("Ana sistem yanıt vermedi", "The core service did not answer"), t("Günün listesi alınamadığı için karşılaştırma yapılmadı. Biraz sonra yeniden deneyin.", "Nothing was compared, because the day's list did not arrive. Try again in a moment.")) }}
{% endcall %}
{% else %}
{% set difference_count = result.differences | length %}
{% if difference_count %}
<p class="banner negative" role="alert">{{ day | date }}: {{ t("%d referansta fark var.", "%d reference differs." if difference_count == 1 else "%d references differ.") | format(difference_count) }}</p>
{% else %}
<p class="banner positive" role="status">{{ day | date }}: {{ t("gün mutabık.", "the day reconciles.") }}</p>
{% endif %}
<dl class="key-figures">
  {% for channel, name in channels.items() %}
  {{ parts.key_figure(name, result.reference_counts[channel], t("işlem", "transaction" if result.reference_counts[channel] == 1 else "transactions")) }}
  {% endfor %}
</dl>
{% call ui.card(t("Farklar", "Differences")) %}
  {% if difference_count %}
  <div class="table">
    <table>
      <thead>
        <tr>
          <th scope="col">{{ t("Referans", "Reference") }}</th>
          <th scope="col">{{ t("Kanal", "Channel") }}</th>
          <th scope="col" class="numeric">{{ t("Defterde", "In the ledger") }}</th>
          <th scope="col" class="numeric">{{ t("Ana sistemde", "At the core") }}</th>
          <th scope="col">{{ t("Fark", "Difference") }}</th>
        </tr>
      </thead>
      <tbody>
        {% for item in result.differences[:max_listed_count] %}
        <tr>
          <td><strong>{{ item.reference }}</strong></td>
          <td>{{ channels[item.channel] }}</td>
          <td class="numeric">{{ side_amount(item.ledger_amount, item.currency) }}</td>
          <td class="numeric">{{ side_amount(item.core_amount, item.currency) }}</td>
          <td>{{ ui.badge(*kinds[item.difference_kind]) }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  <p class="muted">
    {{ t("Artı tutar müşteriye giren, eksi tutar müşteriden çıkan paradır.", "A positive amount is a credit to the customer, and a negative amount is a debit.") }}
    {% if day >= today %}{{ t("Gün sürüyor: yoldaki bir ödeme kısa süreliğine fark olarak görünebilir.", "The day is still open, so a payment in transit can appear here briefly.") }}{% endif %}
    {% if difference_count > max_listed_count %}{{ t("İlk %d fark gösteriliyor; tamamını kervan reconcile komutu listeler.", "These are the first %d. The command kervan reconcile lists them all.") | format(max_listed_count) }}{% endif %}
  </p>
  {% elif result.reference_counts %}
  {{ ui.empty(t("Fark yok", "No differences"), t("Her referansın tutarı iki tarafta da aynı.", "Every reference has the same amount on both sides.")) }}
  {% else %}
  {{ ui.empty(t("Bu tarihte hareket yok", "No movements on this day"), t("Başka bir gün seçebilirsiniz.", "Choose another day.")) }}
  {% endif %}
{% endcall %}
{% endif %}
{% endblock %}
