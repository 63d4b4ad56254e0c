{% extends "gate.html" %}
{% block title %}{{ t("Devam edilemedi", "Could not continue") }}{% endblock %}
{% block content %}
<p class="muted" role="alert">{{ message }}</p>
<a class="button primary" href="/staff">{{ t("Konsola dön", "Back to the console") }}</a>
{% endblock %}
