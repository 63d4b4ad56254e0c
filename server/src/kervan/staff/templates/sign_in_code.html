{% extends "gate.html" %}
{% block title %}{{ t("Onay kodu", "One-time code") }}{% endblock %}
{% block content %}
<p class="muted">{{ t("Kayıtlı telefonunuza gönderdiğimiz 6 haneli kodu girin.", "Enter the 6-digit code that we sent to your registered phone.") }}</p>
{% call(form) ui.form("/staff/sign-in/code") %}
  <input type="hidden" name="challenge_id" value="{{ challenge_id }}">
  {{ ui.field(form, "otp_code", t("Kod", "Code"), inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  {{ ui.submit(t("Giriş yap", "Sign in")) }}
{% endcall %}
{% endblock %}
{% block footer %}<a href="/staff/sign-in">{{ t("Girişe dön", "Back to sign-in") }}</a>{% endblock %}
