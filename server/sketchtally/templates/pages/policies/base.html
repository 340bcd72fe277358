{% extends "base.html" %}

{% block content %}
<article class="document">
  <h1>{{ title }}</h1>
  {% block policy %}{% endblock %}
  <h2>Contact</h2>
  <p>Sketchtally is run by {{ operator_name }}. Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</article>
{% endblock %}
