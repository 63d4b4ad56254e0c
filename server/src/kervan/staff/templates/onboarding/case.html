{% extends "layout.html" %}
{% block title %}{{ case.name }}{% endblock %}
{% block subtitle %}<a href="/staff/onboarding">{{ t("Müşteri edinimi", "Onboarding") }}</a> · {{ t("Erişim kurtarma", "Access recovery") if case.purpose == "recovery" else t("Başvuru", "Case") }}{% endblock %}
{% block actions %}
{% if case.step in ("call_ready", "review") %}
{{ ui.action_button("/staff/onboarding/" ~ case.id ~ "/release", t("Görüşme tamamlanamadı", "Call not completed"), "secondary") }}
{% else %}
{{ ui.action_button("/staff/onboarding/take", t("Sıradakini al", "Take the next case")) }}
{% endif %}
{% endblock %}
{% block content %}
{% set case_path = "/staff/onboarding/" ~ case.id %}
{% set user = overview.user %}
{% set is_recovery = case.purpose == "recovery" %}
{% set is_submitted = case.step == "second_review" %}
{% set reasons = {
  "id_unreadable": t("Kimlik fotoğrafı okunmuyor", "The ID photos are unreadable"),
  "id_invalid": t("Kimlik kartı geçerli değil", "The ID card is not valid"),
  "details_mismatch": t("Bilgiler kimlikle uyuşmuyor", "The details do not match the card"),
  "identity_unverified": t("Kimlik görüşmede doğrulanamadı", "Identity was not verified in the call"),
  "already_customer": t("Zaten müşteri", "Already a customer"),
  "not_a_customer": t("Müşteri değil", "Not a customer"),
  "not_eligible": t("Kabul koşullarını karşılamıyor", "Does not meet the eligibility criteria"),
} %}
{% set details = [
  (t("T.C. kimlik no", "National ID"), case.national_id),
  (t("Doğum tarihi", "Date of birth"), case.birth_date | date),
  (t("Doğrulanmış telefon", "Verified phone"), case.phone | phone),
] + ([(t("Adres", "Address"), case.address)] if case.address else []) %}
{% if case.status == "video_pending" %}
{% if is_submitted %}<p class="banner warning">{{ t("İkinci bir çalışanın onayını bekliyor.", "Waiting for a second employee's approval.") }}</p>{% endif %}
{% if is_recovery %}
{% call ui.card(t("Bankanın kayıtları", "The bank's records")) %}
  {% call ui.table([t("Ad soyad", "Name"), t("Doğum tarihi", "Date of birth"), t("Kayıtlı telefon", "Registered phone"), t("Kullanıcı", "User")]) %}
    {% for record in overview.recovering_users %}
    <tr>
      <td>{{ record.name }}</td>
      <td>{{ record.birth_date | date if record.birth_date }}</td>
      <td>{{ record.phone | phone }}</td>
      <td>{{ t("Kurumsal", "Corporate") if record.role else t("Bireysel", "Personal") }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
{% endcall %}
{% elif user %}<p class="banner warning">{{ t("Bu kimlik numarası zaten bir müşteriye ait.", "This national ID already belongs to a customer.") }}</p>{% endif %}
<div class="columns">
  {% if not is_submitted %}<iframe src="{{ case_path }}/call" title="{{ t('Görüntülü görüşme', 'Video call') }}" allow="camera; microphone; autoplay"></iframe>{% endif %}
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
{% if not is_submitted %}
<div class="columns">
  {% call ui.card(t("Onay", "Approval")) %}
    {% call(form) ui.form(case_path ~ ("/recover" if is_recovery else "/approve")) %}
      {{ ui.checkbox(form, "is_identity_confirmed", t("Görüşmedeki kişi, kimlik kartı ve bilgiler birbiriyle uyuşuyor.", "The person in the call, the ID card and the details match."), required=true) }}
      {{ ui.submit(t("İkinci onaya gönder", "Send for second approval") if is_recovery else t("Onayla", "Approve")) }}
    {% endcall %}
  {% endcall %}
  {% call ui.card(t("Ret", "Rejection")) %}
    {% call(form) ui.form(case_path ~ "/reject", "row") %}
      {{ ui.select(form, "reason", t("Başvuru sahibinin göreceği neden", "Reason shown to the applicant"), dict(reasons.items() | selectattr(0, "in", overview.rejection_reasons))) }}
      {{ ui.submit(t("Reddet", "Reject"), "danger") }}
    {% endcall %}
  {% endcall %}
</div>
{% endif %}
{% else %}
{% if case.has_password_sms_failed and case.temporary_password_expires_at %}<p class="banner warning">{{ t("Başvuru onaylandı, ancak geçici şifre SMS'i gönderilemedi. Yeni bir geçici şifre gönderin.", "The case is approved, but the SMS with the temporary password failed. Send a new one.") }}</p>{% endif %}
<div class="columns">
  {% call ui.card(t("Kimlik bilgileri", "Identity")) %}{{ ui.details(details) }}{% endcall %}
  {% call ui.card(t("Karar", "Decision")) %}
    {% if case.status == "rejected" %}
    {{ ui.details([(t("Sonuç", "Result"), ui.badge(t("Reddedildi", "Rejected"), "negative")), (t("Neden", "Reason"), reasons[case.rejection_reason])]) }}
    {% elif is_recovery %}
    {{ ui.details([(t("Sonuç", "Result"), ui.badge(t("Telefon numarası güncellendi", "Phone number updated"), "positive"))]) }}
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
