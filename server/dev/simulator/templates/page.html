<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ panels[panel_name].title }} · Kervan simulator</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 32 32" width="28" height="28" aria-hidden="true">
        <rect x="5" y="5" width="22" height="22" fill="#e3b85c" />
        <rect x="5" y="5" width="22" height="22" fill="#e3b85c" transform="rotate(45 16 16)" />
        <circle cx="16" cy="16" r="5" fill="#073b37" />
      </svg>
      <strong>Kervan simulator</strong>
      <time>{{ now | local_time }}</time>
    </header>
    <nav>
      {% for name, item in panels.items() %}
      <a href="?panel={{ name }}" {% if name == panel_name %}aria-current="page"{% endif %}>{{ item.title }}</a>
      {% endfor %}
    </nav>
    <main>
      <h1>{{ panels[panel_name].title }}</h1>
      {% if message %}<p class="banner positive" role="status">{{ message }}</p>{% endif %}
      {% if error %}<p class="banner negative" role="alert">{{ error }}</p>{% endif %}
      {% include "panels/" ~ panel_name ~ ".html" %}
    </main>
  </body>
</html>
