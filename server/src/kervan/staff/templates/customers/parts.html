{% import "macros.html" as ui with context %}
{% import "customers/labels.html" as labels %}

{% macro customer_link(customer) -%}
<a href="/staff/customers/{{ customer.id }}">{{ customer.name }}</a>
{%- endmacro %}

{% macro signed_amount(posting) -%}
<strong class="nowrap{{ ' positive' if posting.amount > 0 }}">{{ "+" if posting.amount > 0 }}{{ posting.amount | money(posting.currency) }}</strong>
{%- endmacro %}

{% macro posting_table(postings) %}
{% call ui.table([t("İşlem", "Transaction"), t("Tarih", "Date"), t("Tutar", "Amount")]) %}
  {% for posting in postings %}
  <tr>
    <td><a href="/staff/entries/{{ posting.entry_id }}">{{ labels.posting_kind(posting.kind) }}</a><br><small class="muted">{{ [posting.counterparty, posting.description] | select | join(" · ") }}</small></td>
    <td>{{ posting.posted_at | datetime }}</td>
    <td>{{ signed_amount(posting) }}<br><small class="muted nowrap">{{ posting.balance_after | money(posting.currency) }}</small></td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}

{# Pass `user_names` for a company, to show which user each row belongs to. #}
{% macro sign_in_table(events, user_names=none) %}
{% if events %}
{% call ui.table([t("Tarih", "Date"), t("IP adresi", "IP address"), t("Sonuç", "Outcome")]) %}
  {% for event in events %}
  <tr>
    <td>{{ event.created_at | datetime }}{% if user_names %}<br><small class="muted">{{ user_names[event.user_id] }}</small>{% endif %}</td>
    <td>{{ event.client_address or "–" }}</td>
    <td>{{ {
      "succeeded": ui.badge(t("Başarılı", "Signed in"), "positive"),
      "wrong_password": ui.badge(t("Hatalı şifre", "Wrong password"), "negative"),
    }.get(event.outcome) or ui.badge(t("Hatalı kod", "Wrong code"), "negative") }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
<p class="muted">{{ t("Henüz giriş denemesi yok.", "No sign-in attempts yet.") }}</p>
{% endif %}
{% endmacro %}

{% macro audit_table(trail) %}
{% if trail.events %}
{% call ui.table([t("İşlem", "Action"), t("Ayrıntı", "Details"), t("Kim, ne zaman", "Who and when")]) %}
  {% for event in trail.events %}
  {% set details = event.details or {} %}
  <tr>
    <td>{{ labels.audit_action(event.action) }}<br><small class="muted">{{ event.action }}</small></td>
    <td>{{ [
      details.get("amount") and details.get("currency") and details["amount"] | decimal | money(details["currency"]),
      details.get("counterparty"), details.get("reference"), details.get("staff_reason"),
    ] | select | join(" · ") or "–" }}</td>
    <td>{{ trail.actor_names.get(event.actor_id, t("Sistem", "System")) }}<br><small class="muted nowrap">{{ event.created_at | datetime }}</small></td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
<p class="muted">{{ t("Henüz kayıt yok.", "Nothing recorded yet.") }}</p>
{% endif %}
{% endmacro %}

{% macro person_fields(form) %}
{{ ui.field(form, "name", t("Ad soyad", "Full name"), maxlength=100, autocomplete="off") }}
{{ ui.field(form, "national_id", t("T.C. kimlik no", "National ID"), inputmode="numeric", autocomplete="off") }}
{{ ui.field(form, "id_card_serial", t("Kimlik seri no", "ID card serial"), placeholder="A12B34567", autocomplete="off") }}
{{ ui.field(form, "phone", t("Cep telefonu", "Mobile phone"), type="tel", autocomplete="off") }}
{% endmacro %}

{% macro admin_fields(form) %}
{{ person_fields(form) }}
{{ ui.field(form, "transaction_limit", t("İşlem limiti (TL)", "Limit per payment (TRY)"), hint=t("Bu tutarı aşan ödemeler onaya gider. Döviz ve maden hesaplarının limiti 0 ile başlar.", "Larger payments need approval. Currency and metal accounts start with a limit of 0."), inputmode="decimal") }}
{% endmacro %}

{% macro contact_fields(form, address="", email="") %}
{{ ui.field(form, "address", t("Adres", "Address"), address, maxlength=250, autocomplete="off") }}
{{ ui.field(form, "email", t("E-posta (isteğe bağlı)", "E-mail (optional)"), email, "email", required=false, maxlength=254, autocomplete="off") }}
{% endmacro %}
