{% extends "gate.html" %}
{% block title %}{{ t("Personel girişi", "Staff sign-in") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/sign-in") %}
  {{ ui.field(form, "username", t("Kullanıcı adı", "Username"), autocomplete="username", autocapitalize="none", autofocus="") }}
  {{ ui.field(form, "password", t("Parola", "Password"), type="password", autocomplete="current-password") }}
  {{ ui.submit(t("Devam", "Continue")) }}
{% endcall %}
{% endblock %}
{% block footer %}{{ ui.language_switch("/staff/sign-in") }}{% endblock %}
