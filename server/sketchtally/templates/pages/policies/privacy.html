{% extends "policies/base.html" %}
{% set title = "Privacy policy" %}

{% block policy %}
<p class="summary">We keep what the app needs to work, and nothing else. There are no adverts, analytics or cookies, and we never sell your data.</p>

<h2>What anyone can see</h2>
<p>Your handle, picture, bio, drawings, comments, stats and achievements are public, in the app and on the web. So is your handle if you win a prize draw. We remove the location and all other camera data from every image before storing it.</p>

<h2>What stays private</h2>
<ul>
  <li><strong>Your email address.</strong> We use it to send your codes, so our mail provider sees it. If you win a draw, an admin sees it to arrange your prize.</li>
  <li><strong>Your time zone and reminder time.</strong> They decide when your day ends and when your phone reminds you.</li>
  <li><strong>Your challenges and the members you block.</strong></li>
  <li><strong>Your likes.</strong> The artist is told who liked a drawing. Everyone else sees only the total.</li>
  <li><strong>Your reports.</strong> Only admins read them.</li>
</ul>
<p>To stop people guessing codes, we count attempts against a scrambled form of your IP and email addresses. Each count expires within a day.</p>

<h2>On your phone</h2>
<p>The app uses your camera or photos only when you choose an image. It stores your sign-in, recent pages and drawings waiting to upload, and it contacts no server but ours.</p>

<h2>Taking or deleting your data</h2>
<p><strong>Download my data</strong> in Settings gives you your images and records in one file. <strong>Delete account</strong>, in Settings or <a href="/delete-account">on the web</a>, erases your profile and everything you posted straight away, and frees your handle and address. An anonymous record remains so that past prize draws stay valid. Copies in backups are gone within 30 days.</p>
{% endblock %}
