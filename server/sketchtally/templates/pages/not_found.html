{% extends "base.html" %}
{% from "macros.html" import empty_state %}
{% set title = "Not found" %}

{% block content %}
{% call empty_state("magnifying-glass", title, heading_level=1) %}
<p>This page may have been deleted, or the link may be incomplete.</p>
<a class="button primary" href="/">See this month’s drawings</a>
{% endcall %}
{% endblock %}
