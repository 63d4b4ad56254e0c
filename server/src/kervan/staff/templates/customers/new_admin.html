{% extends "customers/layout.html" %}
{% import "customers/parts.html" as parts with context %}
{% block title %}{{ t("Yönetici ekle", "Add an admin") }}{% endblock %}
{% block subtitle %}{{ parts.customer_link(company) }} · {{ t("Onaydan sonra yönetici, geçici şifresini SMS ile alır.", "After approval the admin gets a temporary password by SMS.") }}{% endblock %}
{% block content %}
{% call(form) ui.form("/staff/customers/" ~ company.id ~ "/new-admin", "card narrow") %}
  {{ parts.admin_fields(form) }}
  {{ ui.reason_field(form) }}
  {{ ui.submit_for_approval() }}
{% endcall %}
{% endblock %}
