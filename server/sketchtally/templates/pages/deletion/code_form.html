{% extends "base.html" %}
{% from "macros.html" import icon, text_field %}
{% set title = "Check your email" %}

{% block content %}
<div class="document narrow">
  <span class="icon-circle">{{ icon("envelope-open-text") }}</span>
  <h1>{{ title }}</h1>
  <p>We sent a 6-digit code to <strong>{{ email }}</strong>. Entering it deletes your account and drawings for good.</p>
  <form method="post" action="/delete-account/confirm">
    <input type="hidden" name="email" value="{{ email }}">
    {{ text_field("code", "Code", error_message, value=code, inputmode="numeric", autocomplete="one-time-code") }}
    <button class="button danger">Delete my account</button>
    <button class="button" formaction="/delete-account" formnovalidate>Send a new code</button>
  </form>
</div>
{% endblock %}
