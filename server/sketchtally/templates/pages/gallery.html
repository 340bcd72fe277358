{% extends "base.html" %}
{% from "macros.html" import avatar, empty_state, icon, pagination, thumbnail %}
{% set title = gallery.handle ~ "’s gallery" %}
{% set description = gallery.bio %}
{% set preview_image = drawings.items[0].thumbnail_key | media_url if drawings.items else gallery.avatar_url %}
{% set app_path = "u/" ~ gallery.handle %}
{% set achievement_icons = {
  "first_drawing": "pen-nib",
  "streak_7": "fire",
  "month_complete": "calendar-check",
  "challenge_completed": "bullseye",
  "streak_30": "bolt",
  "drawings_100": "images",
} %}

{% block content %}
<div class="gallery">
  <div class="gallery-summary">
    <header class="profile">
      {{ avatar(gallery) }}
      <div>
        <h1>{{ gallery.handle }}</h1>
        {% if gallery.bio %}
        <p class="member-text secondary" dir="auto">{{ gallery.bio }}</p>
        {% endif %}
      </div>
    </header>
    <dl class="card stats">
      {% for label, count in [
        ("Drawings", gallery.stats.drawing_count),
        ("Streak", gallery.stats.current_streak),
        ("Best", gallery.stats.best_streak),
        ("Months", gallery.stats.completed_month_count),
        ("Likes", gallery.stats.received_like_count),
      ] %}
      <div><dt>{{ label }}</dt><dd>{{ count | format_count }}</dd></div>
      {% endfor %}
    </dl>
    {% if gallery.achievements %}
    <section>
      <h2>Achievements</h2>
      <ul class="achievements">
        {% for achievement in gallery.achievements %}
        <li>
          <span class="badge" data-achievement="{{ achievement.code }}">{{ icon(achievement_icons[achievement.code]) }}</span>
          {{ achievement.name }}
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
  </div>

  <div id="list">
    {% for month, month_drawings in drawings_by_month.items() %}
    <section class="gallery-month">
      <header>
        <h2>{{ month.strftime("%B %Y") }}</h2>
        <p class="secondary">{{ month_drawings | map(attribute="theme_title") | select | first | default }}</p>
      </header>
      <ul class="gallery-grid">
        {% for drawing in month_drawings %}
        <li>{{ thumbnail(drawing) }}</li>
        {% endfor %}
      </ul>
    </section>
    {% else %}
    {% call empty_state("images", "No drawings yet") %}
    <p>The first page of this sketchbook is still blank.</p>
    {% endcall %}
    {% endfor %}
    {{ pagination(drawings, cursor, "Newest", "Older drawings") }}
  </div>
</div>
{% endblock %}
