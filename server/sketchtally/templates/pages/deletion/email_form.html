{% extends "base.html" %}
{% from "macros.html" import icon, text_field %}
{% set title = "Delete your account" %}

{% block content %}
<div class="document narrow">
  <span class="icon-circle danger">{{ icon("trash") }}</span>
  <h1>{{ title }}</h1>
  <p>This deletes your profile, drawings, likes, comments, challenges, streak and achievements straight away, and takes you out of the prize draw. It can’t be undone.</p>
  <p>Want to keep your drawings? First choose <strong>Download my data</strong> in the app’s Settings. The <a href="/privacy">privacy policy</a> says what little remains.</p>
  <form method="post" action="/delete-account">
    {{ text_field("email", "Email", error_message, type="email", value=email, autocomplete="email", placeholder="you@example.com") }}
    <button class="button primary">Send me a code</button>
  </form>
</div>
{% endblock %}
