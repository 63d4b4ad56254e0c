{% extends "customers/layout.html" %}
{% import "customers/labels.html" as labels %}
{% block title %}{{ overview.admin.name }}{% endblock %}
{% block subtitle %}<a href="/staff/customers/{{ overview.company.id }}">{{ overview.company.name }}</a> · {{ t("Yetki ve limitler", "Permissions and limits") }}{% endblock %}
{% block content %}
{% for account in overview.accounts %}
{% set permission = overview.permissions_by_account_id.get(account.id) %}
{% call ui.card(labels.account_name(account) ~ " · " ~ account.iban | iban) %}
  {% if not permission %}<p class="muted">{{ t("Yöneticinin bu hesaba erişimi yok. Talep onaylanınca erişimi açılır.", "The admin has no access to this account. An approved request grants it.") }}</p>{% endif %}
  {% call(form) ui.form("/staff/customers/admins/" ~ overview.admin.id ~ "/permissions/" ~ account.id, "row") %}
    {{ ui.checkbox(form, "can_initiate", t("Ödeme yapabilir", "Can make payments"), permission and permission.can_initiate) }}
    {{ ui.checkbox(form, "can_approve", t("Onay verebilir", "Can approve"), permission and permission.can_approve) }}
    {{ ui.field(form, "transaction_limit", t("İşlem limiti", "Limit per payment"), permission.transaction_limit | number if permission else "0", inputmode="decimal") }}
    {{ ui.field(form, "daily_limit", t("Günlük limit", "Daily limit"), permission.daily_limit | number if permission and permission.daily_limit is not none else "", required=false, placeholder=t("Sınırsız", "No limit"), inputmode="decimal") }}
    {{ ui.field(form, "approval_limit", t("Onay limiti", "Approval limit"), permission.approval_limit | number if permission and permission.approval_limit is not none else "", required=false, placeholder=t("Sınırsız", "No limit"), inputmode="decimal") }}
    {{ ui.submit_for_approval() }}
  {% endcall %}
{% endcall %}
{% endfor %}
{% endblock %}
