{% extends "policies/base.html" %}
{% set title = "Prize draw rules" %}

{% block policy %}
<p class="summary">Post to the theme on every weekday of a month and you’re in that month’s draw. Entry is free and automatic.</p>

<h2>Who is entered</h2>
<ul>
  <li>You need a theme post for every Monday to Friday of the month, in your own time zone. Free draw posts count in a month without a theme.</li>
  <li>Weekends are optional. Every eligible member has one entry.</li>
  <li>If you join after a month’s first weekday, your first draw is the next month’s.</li>
  <li>Deleting an earlier drawing keeps its day. A drawing removed by an admin doesn’t count.</li>
  <li>Suspended and deleted accounts aren’t entered.</li>
</ul>

<h2>How winners are chosen</h2>
<p>A month closes at 00:00 UTC on the 2nd of the next month. An admin then sets the number of winners and runs the draw, once. Winners are picked at random: everyone has the same chance, and nobody wins twice in one draw.</p>

<h2>Prizes</h2>
<p>The app shows the month’s prize when one is announced. Winners get a notice in the app, their handles are shown to other members, and we arrange the prize by email.</p>

<h2>Small print</h2>
<p>No purchase is necessary. The draw is void where the law prohibits it. {{ operator_name }} is its only promoter: Apple and Google are not sponsors and are not involved in any way.</p>
{% endblock %}
