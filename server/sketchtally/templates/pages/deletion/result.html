{% extends "base.html" %}
{% from "macros.html" import empty_state %}
{% set title = "Your account is deleted" if was_deleted else "Nothing to delete" %}

{% block content %}
{% call empty_state("check", title, heading_level=1) %}
{% if was_deleted %}
<p>Thank you for drawing with us. You’re welcome back any time.</p>
{% else %}
<p>That address has no Sketchtally account.</p>
<a class="button" href="/delete-account">Try another address</a>
{% endif %}
{% endcall %}
{% endblock %}
