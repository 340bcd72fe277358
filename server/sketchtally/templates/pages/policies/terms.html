{% extends "policies/base.html" %}
{% set title = "Terms and community rules" %}

{% block policy %}
<p class="summary">Post your own work and be kind. Your drawings stay yours.</p>

<h2>Your account</h2>
<p>Sketchtally is free. You need to be at least 13, or older where your country’s law requires it, and may have one account. Anyone who can read your email can sign in as you, so keep it safe.</p>

<h2>Your drawings</h2>
<p>You keep every right in what you post. You allow us to store it, resize it and show it in the app and on its public pages, until you delete it.</p>

<h2>Community rules</h2>
<ul>
  <li>Post only drawings that you made yourself.</li>
  <li>Encourage each other. Harassment, threats and hate are not tolerated.</li>
  <li>Post nothing illegal, sexually explicit or graphically violent.</li>
  <li>No spam, impersonation or other people’s private details.</li>
</ul>

<h2>When a rule is broken</h2>
<p>You can report any drawing, comment or member, and block any member. An admin reviews reports, and may remove content or suspend an account. We tell you when something of yours is removed, and a removed drawing no longer counts for your streak. A suspended member can still browse, download their data and delete their account. If you think we got it wrong, write to us: both can be undone.</p>

<h2>The service</h2>
<p>We work to keep Sketchtally running, but provide it as it is and may change it or these terms. Nothing here limits the rights that the law gives you. You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy policy</a> and the <a href="/prize-draw-rules">prize draw rules</a> also apply.</p>
{% endblock %}
