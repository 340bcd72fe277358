{% extends "base.html" %}
{% from "macros.html" import counts, empty_state, icon, pagination, thumbnail %}
{% set title = "One drawing a day. Weekends off." %}
{% set preview_image = theme and theme.cover_url %}
{% set app_path = "" %}

{% block content %}
<div class="hero">
  <section class="introduction">
    <h1>One drawing a day.<br>Weekends off.</h1>
    <ul>
      <li>{{ icon("pen-nib") }}A new theme every month</li>
      <li>{{ icon("fire") }}Draw each weekday to grow your streak</li>
      <li>{{ icon("ticket") }}Finish the month to enter the prize draw</li>
    </ul>
  </section>
  <section class="theme-banner">
    <div>
      <p class="overline">{{ today.strftime("%B") }} theme</p>
      {% if theme %}
      <h2>{{ theme.title }}</h2>
      <p>{{ theme.prompt }}</p>
      {% if theme.daily_ideas | length >= today.day %}
      <p class="daily-idea">Today: {{ theme.daily_ideas[today.day - 1] }}</p>
      {% endif %}
      {% else %}
      <h2>Theme coming soon</h2>
      <p>Until then it’s Free draw: anything you post counts for your streak.</p>
      {% endif %}
    </div>
    {% if preview_image %}
    <img src="{{ preview_image }}" alt="">
    {% endif %}
  </section>
</div>

<section id="list" aria-label="Drawings">
  <nav class="filters" aria-label="Filter">
    {% for value, label in [("today", "Today"), ("month", "This month"), ("all", "All")] %}
    <a href="?filter={{ value }}#list"{% if value == feed_filter %} aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  {% if drawings.items %}
  <ul class="feed-grid">
    {% for drawing in drawings.items %}
    <li class="card">
      {{ thumbnail(drawing) }}
      <div class="card-footer">
        <a href="/u/{{ drawing.artist.handle }}">{{ drawing.artist.handle }}</a>
        {{ counts(drawing) }}
      </div>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {% call empty_state("pen-nib", "No drawings yet") %}
  <p>The first one could be yours. Open the app to post it.</p>
  {% endcall %}
  {% endif %}
  {{ pagination(drawings, cursor, "Newest", "Older drawings", {"filter": feed_filter}) }}
</section>
{% endblock %}
