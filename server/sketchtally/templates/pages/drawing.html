{% extends "base.html" %}
{% from "macros.html" import avatar, counts, drawing_name, pagination %}
{% set title = drawing_name(drawing) %}
{% set description = drawing.caption %}
{% set preview_image = drawing.thumbnail_key | media_url %}
{% set app_path = "d/" ~ drawing.id %}

{% block content %}
<article class="drawing">
  <a class="artist" href="/u/{{ drawing.artist.handle }}">
    {{ avatar(drawing.artist) }}
    <span>
      <strong>{{ drawing.artist.handle }}</strong><br>
      <time datetime="{{ drawing.local_date }}">{{ drawing.local_date | format_date }}</time>
    </span>
  </a>
  <a class="artwork" href="{{ drawing.image_key | media_url }}">
    <img src="{{ drawing.image_key | media_url }}" alt="{{ title }}" width="{{ drawing.width }}" height="{{ drawing.height }}">
  </a>
  <div class="drawing-details">
    <header>
      <h1 dir="auto">{{ drawing.title or "Untitled" }}</h1>
      {% if drawing.theme_month %}
      <p class="tag">{{ drawing.theme_title or "Free draw" }}</p>
      {% endif %}
    </header>
    {% if drawing.caption %}
    <p class="member-text secondary" dir="auto">{{ drawing.caption }}</p>
    {% endif %}
    {{ counts(drawing) }}
    <section class="comments" id="list" aria-label="Comments">
      <ol>
        {% for comment in comments.items %}
        <li>
          {{ avatar(comment.author) }}
          <div>
            <a href="/u/{{ comment.author.handle }}">{{ comment.author.handle }}</a>
            <time datetime="{{ comment.created_at.date() }}">· {{ comment.created_at | format_date }}</time>
            <p class="member-text" dir="auto">{{ comment.body }}</p>
          </div>
        </li>
        {% else %}
        <li class="secondary">No comments yet.</li>
        {% endfor %}
      </ol>
      {{ pagination(comments, cursor, "First comments", "More comments") }}
    </section>
    <a class="button" href="sketchtally://{{ app_path }}">Like or comment in the app</a>
  </div>
</article>
{% endblock %}
