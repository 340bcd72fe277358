{#
  A page sets `title`, and may set `description`, `preview_image` (a path) and `app_path`
  (the part of its "Open in app" link after the scheme).
#}
{% from "macros.html" import icon %}
{% set description = description | default("One drawing a day, weekends off. Join this month’s theme, keep your streak and cheer each other on.", true) %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }} · Sketchtally</title>
    <meta name="description" content="{{ description }}">
    <meta property="og:site_name" content="Sketchtally">
    <meta property="og:type" content="website">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ description }}">
    <meta property="og:url" content="{{ origin }}{{ path }}">
    <meta property="og:image" content="{{ origin }}{{ preview_image | default('/static/logo.png', true) }}">
    <meta name="twitter:card" content="{{ 'summary_large_image' if preview_image | default(none) else 'summary' }}">
    <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
    <link rel="apple-touch-icon" href="/static/logo.png">
    <link rel="stylesheet" href="/static/base.css?v={{ version }}">
    <link rel="stylesheet" href="/static/pages.css?v={{ version }}">
  </head>
  <body id="root">
    <header class="site-header">
      <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="30" height="30">Sketchtally</a>
      {% if app_path is defined %}
      <a class="button primary" href="sketchtally://{{ app_path }}">{{ icon("mobile-screen") }}Open in app</a>
      {% endif %}
    </header>
    <main>
      {% block content %}{% endblock %}
    </main>
    <footer class="site-footer">
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/prize-draw-rules">Prize draw rules</a>
      <a href="/delete-account">Delete account</a>
      <a href="mailto:{{ operator_email }}">Contact</a>
    </footer>
  </body>
</html>
