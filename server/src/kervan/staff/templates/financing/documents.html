{% call ui.card(t("Belgeler", "Documents")) %}
  {% if overview.documents %}
  {% call ui.table([t("Belge", "Document"), t("Biçim", "Format"), t("Eklendi", "Attached")]) %}
    {% for document in overview.documents %}
    <tr>
      <td><a href="/staff/financing/documents/{{ document.id }}" target="_blank">{{ document_names[document.kind] }}</a><br><small class="muted">{{ document.file_name }}</small></td>
      <td>{{ "PDF" if document.is_pdf else t("Fotoğraf", "Photo") }}</td>
      <td>{{ document.created_at | datetime }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  <p class="muted">{{ t("Müşteri henüz belge eklemedi.", "The customer has attached no documents yet.") }}</p>
  {% endif %}
  {% if application.requested_document_kind %}
  <p class="banner warning">{{ t("Müşteriden beklenen:", "Awaited from the customer:") }} {{ document_names[application.requested_document_kind] }}</p>
  {% endif %}
  {% if application.status == "reviewing" and has_role("credit") %}
  {% call(form) ui.form(base_path ~ "/request-document") %}
    {{ ui.select(form, "kind", t("İstenecek belge", "Document to ask for"), document_names) }}
    {{ ui.field(form, "note", t("Müşteriye not", "Note to the customer"), required=false, maxlength=200) }}
    {{ ui.submit(t("Belge iste", "Ask for document"), "secondary") }}
  {% endcall %}
  {% endif %}
{% endcall %}
