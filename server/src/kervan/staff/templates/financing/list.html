{% extends "layout.html" %}
{% import "financing/labels.html" as labels %}
{% block title %}{{ t("Finansman", "Financing") }}{% endblock %}
{% block subtitle %}{{ t("Karar bekleyen başvurular", "Applications awaiting a decision") if view == "waiting" else t("Sonuçlanan başvurular", "Decided applications") }}{% endblock %}
{% block content %}
{{ labels.tabs(view) }}
{% call ui.card() %}
  {% if page.applications %}
  {% call ui.table([t("Müşteri", "Customer"), t("Ürün", "Product"), t("Tutar", "Amount"), t("Vade", "Term"), t("Başvuru", "Submitted"), t("Durum", "Status")]) %}
    {% for application in page.applications %}
    <tr>
      <td><a href="/staff/financing/{{ application.id }}">{{ page.customer_names[application.customer_id] }}</a><br><small class="muted">{{ application.reference }}</small></td>
      <td>{{ labels.product_name(application) }}</td>
      <td><strong>{{ application.principal | money("TRY") }}</strong></td>
      <td>{{ labels.term(application) }}</td>
      <td>{{ application.created_at | datetime }}</td>
      <td>{{ ui.badge(t("Belge bekleniyor", "Awaiting a document")) if application.requested_document_kind else labels.status_badge(application.status) }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(page.next_cursor, {"view": view}) }}
  {% elif view == "waiting" %}
  {{ ui.empty(t("Bekleyen başvuru yok", "No applications are waiting"), t("Müşteriler uygulamadan başvurduğunda burada görünür.", "Applications appear here when customers submit them in the app.")) }}
  {% else %}
  {{ ui.empty(t("Sonuçlanan başvuru yok", "No decided applications"), t("Onayladığınız ve reddettiğiniz başvurular burada görünür.", "The applications you approve or reject appear here.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
