{% import "macros.html" as ui with context %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Kervan</title>
    <link rel="icon" href="/staff/static/mark.svg">
    <link rel="stylesheet" href="/staff/static/console.css">
    <link rel="stylesheet" href="/staff/static/components.css">
    {% block head %}{% endblock %}
  </head>
  {% block body %}{% endblock %}
</html>
