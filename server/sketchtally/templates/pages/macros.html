{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro avatar(member) %}
{% if member.avatar_url %}
<img class="avatar" src="{{ member.avatar_url }}" alt="" loading="lazy">
{% else %}
<span class="avatar" aria-hidden="true">{{ member.handle[0] | upper }}</span>
{% endif %}
{% endmacro %}

{% macro drawing_name(drawing) -%}
{{ drawing.title or "Drawing" }} by {{ drawing.artist.handle }}
{%- endmacro %}

{# The average color is an SVG fill, because the content policy forbids inline styles. #}
{% macro thumbnail(drawing) %}
<a class="thumbnail" href="/d/{{ drawing.id }}">
  <svg aria-hidden="true"><rect width="100%" height="100%" fill="{{ drawing.average_color }}"/></svg>
  <img src="{{ drawing.thumbnail_key | media_url }}" alt="{{ drawing_name(drawing) }}" loading="lazy">
</a>
{% endmacro %}

{% macro counts(drawing) %}
<p class="counts">
  {% for icon_name, count, noun in [("heart", drawing.like_count, "like"), ("comment", drawing.comment_count, "comment")] %}
  <span>{{ icon(icon_name) }}{{ count | format_count }} <span class="count-noun">{{ noun }}{{ "" if count == 1 else "s" }}</span></span>
  {% endfor %}
</p>
{% endmacro %}

{# `query` holds the query parameters that every page of the list keeps. #}
{% macro pagination(page, cursor, first_label, next_label, query={}) %}
{% if cursor or page.next_cursor %}
<nav class="pagination" aria-label="Pages">
  {% if cursor %}
  <a class="button" href="?{{ query | urlencode }}#list">{{ first_label }}</a>
  {% endif %}
  {% if page.next_cursor %}
  <a class="button" rel="next" href="?{{ dict(query, cursor=page.next_cursor) | urlencode }}#list">{{ next_label }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro empty_state(icon_name, heading, heading_level=2) %}
<div class="empty-state">
  <span class="icon-circle">{{ icon(icon_name) }}</span>
  <h{{ heading_level }}>{{ heading }}</h{{ heading_level }}>
  {{ caller() }}
</div>
{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro text_field(name, label, error_message) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required{{ kwargs | xmlattr }}{% if error_message %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>
{% if error_message %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ icon("circle-exclamation") }}{{ error_message }}</p>
{% endif %}
{% endmacro %}
