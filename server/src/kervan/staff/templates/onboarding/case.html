{% extends "layout.html" %}
{% block title %}{{ case.name }}{% endblock %}
{% block subtitle %}<a href="/staff/onboarding">{{ t("Müşteri edinimi", "Onboarding") }}</a> · {{ t("Başvuru", "Case") }}{% endblock %}
{% block actions %}
{% if case.status == "video_pending" %}
{{ ui.action_button("/staff/onboarding/" ~ case.id ~ "/release", t("Görüşme tamamlanamadı", "Call not completed"), "secondary") }}
{% else %}
{{ ui.action_button("/staff/onboarding/take", t("Sıradakini al", "Take the next case")) }}
{% endif %}
{% endblock %}
{% block content %}
{% set case_path = "/staff/onboarding/" ~ case.id %}
{% set reasons = {
  "id_unreadable": t("Kimlik fotoğrafı okunmuyor", "The ID photos are unreadable"),
  "id_invalid": t("Kimlik kartı geçerli değil", "The ID card is not valid"),
  "details_mismatch": t("Bilgiler kimlikle uyuşmuyor", "The details do not match the card"),
  "identity_unverified": t("Kimlik görüşmede doğrulanamadı", "Identity was not verified in the call"),
  "already_customer": t("Zaten müşteri", "Already a customer"),
  "not_eligible": t("Kabul koşullarını karşılamıyor", "Does not meet the eligibility criteria"),
} %}
{% set details = [
  (t("T.C. kimlik no", "National ID"), case.national_id),
  (t("Doğum tarihi", "Date of birth"), case.birth_date | date),
  (t("Doğrulanmış telefon", "Verified phone"), case.phone | phone),
] %}
{% if case.status == "video_pending" %}
{% if user %}<p class="banner warning">{{ t("Bu kimlik numarası zaten bir müşteriye ait.", "This national ID already belongs to a customer.") }}</p>{% endif %}
<div class="columns">
  <iframe src="{{ case_path }}/call" title="{{ t('Görüntülü görüşme', 'Video call') }}" allow="camera; microphone; autoplay"></iframe>
  {% call ui.card(t("Kimlik bilgileri", "Identity")) %}
    <div class="figures">
      {% for side, label in [("front", t("Kimliğin ön yüzü", "Front of the card")), ("back", t("Kimliğin arka yüzü", "Back of the card"))] %}
      <figure>
        <a href="{{ case_path }}/id-images/{{ side }}" target="_blank"><img src="{{ case_path }}/id-images/{{ side }}" alt="{{ label }}"></a>
        <figcaption>{{ label }}</figcaption>
      </figure>
      {% endfor %}
    </div>
    {{ ui.details([(t("Ad soyad", "Full name"), case.name), (t("Seri no", "Card serial"), case.id_card_serial)] + details) }}
  {% endcall %}
</div>
<div class="columns">
  {% call ui.card(t("Onay", "Approval")) %}
    {% call(form) ui.form(case_path ~ "/approve") %}
      {{ ui.checkbox(form, "is_identity_confirmed", t("Görüşmedeki kişi, kimlik kartı ve bilgiler birbiriyle uyuşuyor.", "The person in the call, the ID card and the details match."), required=true) }}
      {{ ui.submit(t("Onayla", "Approve")) }}
    {% endcall %}
  {% endcall %}
  {% call ui.card(t("Ret", "Rejection")) %}
    {% call(form) ui.form(case_path ~ "/reject", "row") %}
      {{ ui.select(form, "reason", t("Başvuru sahibinin göreceği neden", "Reason shown to the applicant"), reasons) }}
      {{ ui.submit(t("Reddet", "Reject"), "danger") }}
    {% endcall %}
  {% endcall %}
</div>
{% else %}
<div class="columns">
  {% call ui.card(t("Kimlik bilgileri", "Identity")) %}{{ ui.details(details) }}{% endcall %}
  {% call ui.card(t("Karar", "Decision")) %}
    {% if case.status == "rejected" %}
    {{ ui.details([(t("Sonuç", "Result"), ui.badge(t("Reddedildi", "Rejected"), "negative")), (t("Neden", "Reason"), reasons[case.rejection_reason])]) }}
    {% else %}
    {% set customer_link %}<a href="/staff/customers/{{ user.customer_id }}">{{ case.customer_number }}</a>{% endset %}
    {% set expires_at = case.temporary_password_expires_at %}
    {{ ui.details([
      (t("Sonuç", "Result"), ui.badge(t("Onaylandı", "Approved"), "positive")),
      (t("Müşteri no", "Customer number"), customer_link),
      (t("Geçici şifrenin bitiş zamanı", "Temporary password valid until"), expires_at | datetime) if expires_at
      else (t("Şifre", "Password"), t("Müşteri belirledi", "Chosen by the customer")),
    ]) }}
    {% if expires_at %}{{ ui.action_button(case_path ~ "/temporary-password", t("Yeni geçici şifre gönder", "Send a new temporary password"), "secondary") }}{% endif %}
    {% endif %}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
