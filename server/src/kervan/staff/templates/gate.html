{# The layout of the pages that need no session. #}
{% extends "base.html" %}
{% block body %}
<body class="gate">
  <header>{{ ui.brand() }}</header>
  <main class="card">
    <h1>{{ self.title() }}</h1>
    {{ ui.messages() }}
    {% block content %}{% endblock %}
  </main>
  <footer>{% block footer %}{% endblock %}</footer>
</body>
{% endblock %}
