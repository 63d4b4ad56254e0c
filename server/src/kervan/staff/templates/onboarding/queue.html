{% extends "layout.html" %}
{% block title %}{{ t("Müşteri edinimi", "Onboarding") }}{% endblock %}
{% block subtitle %}{{ t("Görüşme bekleyen: ", "Waiting for a call: ") }}{{ overview.waiting_count }}{% endblock %}
{% block actions %}
{% if overview.held_case %}
<a class="button primary" href="/staff/onboarding/{{ overview.held_case.id }}">{{ t("Görüşmeye dön: ", "Return to ") }}{{ overview.held_case.name }}</a>
{% else %}
<a class="button secondary" href="/staff/onboarding">{{ t("Yenile", "Refresh") }}</a>
{{ ui.action_button("/staff/onboarding/take", t("Sıradakini al", "Take the next case")) }}
{% endif %}
{% endblock %}
{% block content %}
{% set languages = {"tr": t("Türkçe", "Turkish"), "en": t("İngilizce", "English")} %}
<div class="columns">
  {% call ui.card(t("Sırada", "In the queue")) %}
    {% if overview.waiting_cases %}
    {% call ui.table([t("Ad soyad", "Name"), t("Dil", "Language"), t("Saat", "Since"), t("İşlem", "Action")]) %}
      {% for case in overview.waiting_cases %}
      <tr>
        <td><strong>{{ case.name }}</strong> {{ ui.badge(t("Kurtarma", "Recovery"), "warning") if case.purpose == "recovery" }} {{ ui.badge(t("Randevulu", "Booked"), "info") if case.booking_index is not none }}</td>
        <td>{{ languages[case.language] }}</td>
        <td>{{ case.call_due_at | time }}</td>
        <td>
          {% if not overview.held_case %}
          {% call(_) ui.form("/staff/onboarding/take", "inline") %}
            <input type="hidden" name="case_id" value="{{ case.id }}">
            {{ ui.submit(t("Görüşmeyi al", "Take call"), "link") }}
          {% endcall %}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    {% endcall %}
    {% else %}
    {{ ui.empty(t("Bekleyen yok", "Nobody is waiting"), t("Yeni başvuruları görmek için sayfayı yenileyin.", "Refresh the page to see new applicants.")) }}
    {% endif %}
  {% endcall %}
  {% call ui.card(t("Yaklaşan randevular", "Upcoming bookings")) %}
    {% if overview.booked_cases %}
    {% call ui.table([t("Ad soyad", "Name"), t("Dil", "Language"), t("Zaman", "Time")]) %}
      {% for case in overview.booked_cases %}
      <tr><td><strong>{{ case.name }}</strong> {{ ui.badge(t("Kurtarma", "Recovery"), "warning") if case.purpose == "recovery" }}</td><td>{{ languages[case.language] }}</td><td>{{ case.call_due_at | datetime }}</td></tr>
      {% endfor %}
    {% endcall %}
    {% else %}
    {{ ui.empty(t("Randevu yok", "No bookings"), t("Saati gelen randevu sıranın başına geçer.", "A booking goes to the front of the queue when its time comes.")) }}
    {% endif %}
  {% endcall %}
</div>
{% call ui.card(t("Sonuçlananlar", "Decided")) %}
  <form class="row" role="search">
    {{ ui.field(empty_form, "national_id", t("T.C. kimlik no", "National ID"), national_id, "search", required=false, inputmode="numeric", maxlength=64) }}
    {{ ui.submit(t("Ara", "Search"), "secondary") }}
  </form>
  {% if overview.decided_cases %}
  {% call ui.table([t("Ad soyad", "Name"), t("Karar zamanı", "Decided at"), t("Sonuç", "Result")]) %}
    {% for case in overview.decided_cases %}
    <tr>
      <td><a href="/staff/onboarding/{{ case.id }}">{{ case.name }}</a></td>
      <td>{{ case.updated_at | datetime }}</td>
      <td>{{ ui.badge(t("Onaylandı", "Approved"), "positive") if case.status == "approved" else ui.badge(t("Reddedildi", "Rejected"), "negative") }}</td>
    </tr>
    {% endfor %}
  {% endcall %}
  {{ ui.next_page(overview.next_cursor, {"national_id": national_id}) }}
  {% else %}
  {{ ui.empty(t("Sonuçlanan başvuru bulunamadı", "No decided cases"), t("Onaylanan ve reddedilen başvurular burada listelenir.", "Approved and rejected cases are listed here.")) }}
  {% endif %}
{% endcall %}
{% endblock %}
