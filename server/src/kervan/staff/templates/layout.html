{# The layout of every signed-in page. Blocks: title, subtitle, actions, content. #}
{% extends "base.html" %}
{% block body %}
<body class="console">
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="{{ t('Sayfalar', 'Pages') }}">
      {% for item in menu_items %}
      <a href="{{ item.path }}" {% if (section_path | default(path) ~ '/').startswith(item.path ~ '/') %}aria-current="page"{% endif %}>{{ item.title }}{% if pending_counts.get(item.path) %} <span class="count">{{ pending_counts[item.path] }}<span class="visually-hidden"> {{ t("bekliyor", "waiting") }}</span></span>{% endif %}</a>
      {% endfor %}
    </nav>
    <footer>
      <strong>{{ staff_user.name }}</strong>
      <small>{% for role in staff_user.roles %}{{ role_names[role] }}{{ ", " if not loop.last }}{% endfor %}</small>
      {# After an invalid form, `path` is a POST-only route and cannot be redirected to. #}
      {{ ui.language_switch("/staff" if submitted_form.action else path) }}
      {{ ui.action_button("/staff/sign-out", t("Güvenli Çıkış", "Sign out"), "link") }}
    </footer>
  </aside>
  <main>
    <header class="page-header">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {{ ui.messages() }}
    {% block content %}{% endblock %}
  </main>
</body>
{% endblock %}
