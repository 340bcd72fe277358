/* Home */

.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  align-items: center;
  margin-block: 8px 16px;
}

.introduction h1 {
  margin-bottom: 0.4em;
  font-size: clamp(1.75rem, 4vw, 2.75rem);
  font-weight: 800;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

.introduction li {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: 6px;
  color: var(--text-secondary);
}

.introduction .icon {
  color: var(--accent);
}

.theme-banner {
  display: flex;
  align-items: center;
  gap: 20px;
  overflow: hidden;
  padding: clamp(16px, 3vw, 32px);
  border-radius: 16px;
  background: var(--banner);
  color: var(--on-banner-secondary);
  font-size: clamp(0.875rem, 2vw, 1rem);
}

.theme-banner div {
  display: grid;
  flex: 1;
  justify-items: start;
  gap: 8px;
}

.theme-banner h2 {
  color: var(--on-banner);
  font-size: clamp(1.375rem, 3vw, 2rem);
}

.theme-banner img {
  width: clamp(92px, 32%, 180px);
  aspect-ratio: 4 / 5;
  border: 5px solid var(--on-banner);
  border-radius: 8px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
  object-fit: cover;
  background: var(--on-banner);
  rotate: 7deg;
}

.overline {
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.daily-idea,
.tag {
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--selected-fill);
  color: var(--selected-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.daily-idea {
  background: var(--streak);
  color: var(--on-streak);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
}

.filters a {
  padding: 11px 16px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 500;
}

.filters a[aria-current] {
  border-color: var(--selected-border);
  background: var(--selected-fill);
  color: var(--selected-text);
  font-weight: 700;
}

.feed-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 45%), 1fr));
  gap: 12px;
}

.feed-grid .card:has(.thumbnail:focus-visible) {
  outline: 2px solid var(--accent);
}

.card-footer {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding-inline: 10px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.card-footer a {
  flex: 1;
  overflow: hidden;
  color: var(--text);
  font-weight: 600;
  line-height: 44px;
  text-overflow: ellipsis;
  white-space: nowrap;
  outline-offset: -2px;
}

/* Read by screen readers only. */
.card-footer .count-noun {
  position: absolute;
  left: 0;
  clip-path: inset(50%);
}

/* Gallery */

.gallery,
.gallery-summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  align-items: start;
}

.profile {
  --avatar-size: 72px;
  display: flex;
  align-items: center;
  gap: 14px;
}

.profile .avatar {
  align-self: start;
}

.profile p {
  margin-top: 4px;
  font-size: 0.9375rem;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px;
  padding: 12px 8px;
}

.stats div {
  display: flex;
  flex-direction: column-reverse;
  text-align: center;
}

.stats dd {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.2;
}

.stats dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
}

.achievements {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 10px;
  margin-top: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.25;
}

.achievements li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 2px;
  border: 2px solid color-mix(in srgb, var(--badge-color) 45%, transparent);
  border-radius: 50%;
  background: var(--badge-color) content-box;
  color: var(--on-banner);
  font-size: 17px;
}

[data-achievement='first_drawing'] {
  --badge-color: #1d4ed8;
}

[data-achievement='streak_7'] {
  --badge-color: #ea580c;
}

[data-achievement='month_complete'] {
  --badge-color: #15803d;
}

[data-achievement='challenge_completed'] {
  --badge-color: #7c3aed;
}

[data-achievement='streak_30'] {
  --badge-color: #e11d48;
}

[data-achievement='drawings_100'] {
  --badge-color: #0f766e;
}

.gallery-month + .gallery-month {
  margin-top: 24px;
}

.gallery-month header,
.drawing-details header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
}

.gallery-month header p {
  font-size: 0.875rem;
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 30%), 1fr));
  gap: clamp(6px, 1vw, 12px);
  margin-top: 10px;
}

.gallery-grid .thumbnail {
  border-radius: 10px;
}

/* Drawing */

.drawing,
.drawing-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-items: start;
}

.artist {
  --avatar-size: 44px;
  display: flex;
  align-items: center;
  gap: 10px;
  line-height: 1.25;
}

.artwork {
  overflow: hidden;
  border-radius: 14px;
  background: var(--surface-muted);
  cursor: zoom-in;
}

.artwork img {
  display: block;
  width: 100%;
  height: auto;
  max-height: 82vh;
  object-fit: contain;
}

.drawing-details .counts {
  gap: 20px;
  font-weight: 600;
}

.comments {
  --avatar-size: 34px;
  padding-bottom: 4px;
  border-top: 1px solid var(--border);
}

.comments li {
  display: flex;
  gap: 10px;
  margin-top: 14px;
  font-size: 0.9375rem;
  line-height: 1.35;
}

.comments a {
  padding-block: 14px;
  font-size: 0.875rem;
  font-weight: 600;
}

/* Policies and account deletion */

.document {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 40rem;
  margin: 16px auto 0;
  line-height: 1.55;
}

.document.narrow {
  max-width: 26rem;
}

.document h1 {
  font-size: clamp(1.5rem, 4vw, 2rem);
}

.document h2 {
  margin-top: 16px;
}

.document > p,
.document li {
  color: var(--text-secondary);
}

.document strong {
  color: var(--text);
  font-weight: 600;
}

.document a {
  color: var(--accent);
  text-decoration: underline;
}

.document ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
  list-style: disc;
}

.document .summary {
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--selected-fill);
  color: var(--selected-text);
  font-weight: 500;
}

/* Narrow screens */

@media (max-width: 22rem) {
  .theme-banner {
    gap: 12px;
  }

  .theme-banner img {
    width: 72px;
  }

  .card-footer {
    display: grid;
    gap: 0;
    padding-bottom: 10px;
  }

  .card-footer a {
    margin-block: -4px -10px;
  }
}

/* Wide screens */

@media (min-width: 56rem) {
  .hero {
    grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
    margin-bottom: 32px;
  }

  .gallery {
    grid-template-columns: 21rem minmax(0, 1fr);
    gap: 48px;
  }

  .gallery-summary {
    position: sticky;
    top: 24px;
  }

  .profile {
    --avatar-size: 112px;
    flex-direction: column;
    align-items: start;
  }

  .drawing {
    grid-template: auto 1fr / minmax(0, 1fr) 23rem;
    gap: 16px 32px;
  }

  .artwork {
    grid-area: 1 / 1 / 3;
  }
}
