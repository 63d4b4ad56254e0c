{% set is_agent = role == "agent" -%}
{% macro icon(path, pressed_path="") %}<svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ path }}"/><path class="when-pressed" d="{{ pressed_path }}"/></svg>{% endmacro -%}
{% macro status(state, title, text, action=none) %}
<section data-for="{{ state }}" hidden>
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {% if action %}<button class="start">{{ action }}</button>{% endif %}
</section>
{% endmacro -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="theme-color" content="#073B37">
    <title>{{ t("Görüntülü görüşme", "Video call") }} · Kervan</title>
    <link rel="stylesheet" href="{{ base_path }}/assets/call.css">
    <script type="module" src="{{ base_path }}/assets/call.js"></script>
  </head>
  <body data-role="{{ role }}" data-base-path="{{ base_path }}" data-csrf-token="{{ csrf_token }}">
    <video id="remote" autoplay playsinline aria-label="{{ t('Başvuru sahibi', 'Applicant') if is_agent else t('Müşteri temsilcisi', 'Agent') }}"></video>
    <video id="local" autoplay playsinline muted hidden aria-label="{{ t('Kameranız', 'Your camera') }}"></video>
    <header>
      <h1>{{ t("Görüntülü görüşme", "Video call") if is_agent else "Kervan" }}</h1>
      <p data-for="connected" hidden>{{ t("Bağlandı", "Connected") }}</p>
    </header>
    <main aria-live="polite">
      <svg class="mark" viewBox="0 0 48 48" aria-hidden="true"><path fill-rule="evenodd" d="M24 0l7.03 7.03h9.94v9.94L48 24l-7.03 7.03v9.94h-9.94L24 48l-7.03-7.03H7.03v-9.94L0 24l7.03-7.03V7.03h9.94zM24 16a8 8 0 100 16 8 8 0 000-16z"/></svg>
      {{ status("starting", t("Kamera açılıyor", "Starting the camera"), t("Sorulduğunda kamera ve mikrofona izin verin.", "Allow the camera and the microphone when asked.")) }}
      {{ status("denied", t("Kamera ve mikrofon izni gerekli", "Camera and microphone access is needed"), t("Tarayıcının site ayarlarından ikisine de izin verin, sonra tekrar deneyin.", "Allow both in the browser's site settings, then try again."), t("Tekrar dene", "Try again")) }}
      {{ status("unavailable", t("Kamera açılamadı", "The camera did not start"), t("Kamerayı veya mikrofonu kullanan diğer uygulamaları kapatıp tekrar deneyin.", "Close other apps that use the camera or microphone, then try again."), t("Tekrar dene", "Try again")) }}
      {{ status("insecure", t("Güvenli bağlantı gerekli", "A secure connection is needed"), t("Tarayıcı, kamerayı yalnızca HTTPS ile açılan sayfalarda kullandırır. Bu sayfa HTTPS ile açılmadı.", "Browsers allow the camera only on pages opened over HTTPS, and this page was not.")) }}
      {% if is_agent %}
      {{ status("waiting", t("Başvuru sahibi bekleniyor", "Waiting for the applicant"), t("Sırasının geldiği kendisine bildirildi.", "They have been notified that it is their turn.")) }}
      {{ status("ended", t("Başvuru sahibi ayrıldı", "The applicant hung up"), t("Kararınızı verebilirsiniz. Yeniden katılırsa görüşme sürer.", "You can decide now. The call resumes if they rejoin.")) }}
      {{ status("left", t("Görüşmeden ayrıldınız", "You hung up"), t("Kararınızı verebilir veya yeniden katılabilirsiniz.", "You can decide now, or rejoin."), t("Yeniden katıl", "Rejoin")) }}
      {{ status("closed", t("Görüşme kapandı", "The call is closed"), t("Başvurunun güncel durumu için sayfayı yenileyin.", "Reload the page to see the state of the case.")) }}
      {% else %}
      {{ status("waiting", t("Temsilcimiz bağlanıyor", "Our agent is joining"), t("Kimlik kartınızı yanınızda bulundurun.", "Have your ID card ready.")) }}
      {{ status("ended", t("Görüşme sona erdi", "The call has ended"), t("Sonucu görmek için bu pencereyi kapatıp uygulamaya dönün.", "Close this window and return to the app for the result."), t("Yeniden katıl", "Rejoin")) }}
      {{ status("left", t("Görüşmeden ayrıldınız", "You hung up"), t("Bu pencereyi kapatıp uygulamaya dönebilirsiniz.", "You can close this window and return to the app."), t("Yeniden katıl", "Rejoin")) }}
      {{ status("closed", t("Bu görüşme kapandı", "This call is closed"), t("Bu pencereyi kapatın. Sonraki adımınızı uygulamada göreceksiniz.", "Close this window. The app shows your next step.")) }}
      {% endif %}
      {{ status("connecting", t("Bağlanıyor", "Connecting"), t("Bu birkaç saniye sürer.", "This takes a few seconds.")) }}
      {{ status("dropped", t("Bağlantı koptu", "The call dropped"), t("İnternet bağlantınızı kontrol edip yeniden bağlanın.", "Check your internet connection and reconnect."), t("Yeniden bağlan", "Reconnect")) }}
    </main>
    <footer>
      <button id="mute" aria-pressed="false">{{ icon("M9 6a3 3 0 016 0v5a3 3 0 01-6 0zM5.5 11a6.5 6.5 0 0013 0M12 17.5V21", pressed_path="M4 4l16 16") }}{{ t("Sesi kapat", "Mute") }}</button>
      <button id="switch-camera">{{ icon("M3 8h4l2-3h6l2 3h4v11H3zM8.5 13a3.5 3.5 0 016.3-1.6M15 9.5v2h-2M15.5 13.5a3.5 3.5 0 01-6.3 1.6M9 17v-2h2") }}{{ t("Kamerayı çevir", "Switch camera") }}</button>
      <button id="hang-up">{{ icon("M2 13c5-5.5 15-5.5 20 0l-2.5 3-4-1.7v-2.5a11 11 0 00-7 0v2.5l-4 1.7z") }}{{ t("Bitir", "Hang up") }}</button>
    </footer>
  </body>
</html>
