{% extends "layout.html" %}
{% block title %}{{ t("Yeni şirket", "New company") }}{% endblock %}
{% block subtitle %}{{ t("Yönetici, müşteri numarasını ve geçici şifresini SMS ile alır.", "The admin gets the customer number and a temporary password by SMS.") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/customers/new-company", "columns") %}
  {{ ui.form_id() }}
  {% call ui.card(t("Şirket", "Company")) %}
    {{ ui.field(form, "company_name", t("Unvan", "Company name"), maxlength=100) }}
    <div>
      <p class="muted">{{ t("TL hesabı her zaman açılır. Ek hesaplar:", "A TRY account is always opened. Additional accounts:") }}</p>
      {{ ui.checkbox(form, "has_usd_account", t("Amerikan doları", "US dollar")) }}
      {{ ui.checkbox(form, "has_eur_account", t("Avro", "Euro")) }}
      {{ ui.checkbox(form, "has_xau_account", t("Altın", "Gold")) }}
      {{ ui.checkbox(form, "has_xag_account", t("Gümüş", "Silver")) }}
    </div>
  {% endcall %}
  {% call ui.card(t("İlk yönetici", "First admin")) %}
    {{ ui.field(form, "name", t("Ad soyad", "Full name"), maxlength=100, autocomplete="off") }}
    {{ ui.field(form, "national_id", t("T.C. kimlik no", "National ID"), inputmode="numeric", autocomplete="off") }}
    {{ ui.field(form, "id_card_serial", t("Kimlik seri no", "ID card serial"), placeholder="A12B34567", autocomplete="off") }}
    {{ ui.field(form, "phone", t("Cep telefonu", "Mobile phone"), type="tel", autocomplete="off") }}
    {{ ui.field(form, "transaction_limit", t("İşlem limiti (TL)", "Limit per payment (TRY)"), hint=t("Bu tutarı aşan ödemeler onaya gider. Diğer hesapların limiti 0 ile başlar.", "Larger payments need approval. The other accounts start with a limit of 0."), inputmode="decimal") }}
    {{ ui.submit(t("Şirketi oluştur", "Create company")) }}
  {% endcall %}
{% endcall %}
{% endblock %}
