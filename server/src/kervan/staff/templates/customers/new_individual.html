{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("Yeni bireysel müşteri", "New individual") }}{% endblock %}
{% block subtitle %}{{ t("Onaydan sonra müşteri, numarasını SMS ile alır ve şifresini uygulamada Şifre Al ile belirler.", "After approval the customer gets their number by SMS and uses Get password in the app.") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/customers/new-individual", "columns") %}
  {% call ui.card(t("Kimlik", "Identity")) %}
    {{ parts.person_fields(form) }}
    {{ ui.field(form, "birth_date", t("Doğum tarihi", "Date of birth"), type="date", min="1900-01-01") }}
  {% endcall %}
  {% call ui.card(t("İletişim", "Contact")) %}
    {{ parts.contact_fields(form) }}
    {{ ui.select(form, "language", t("Mesaj dili", "Language of messages"), {"tr": "Türkçe", "en": "English"}, "tr") }}
    {{ ui.submit_for_approval() }}
  {% endcall %}
{% endcall %}
{% endblock %}
