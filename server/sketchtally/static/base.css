/* The app's design tokens, the page frame and the controls that every page shares. */

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-muted: #f1f5f9;
  --border: #e5e7eb;
  --control-border: #64748b;
  --text: #111827;
  --text-secondary: #4b5563;
  --primary: #003470;
  --on-primary: #ffffff;
  --banner: #003470;
  --on-banner: #ffffff;
  --on-banner-secondary: #bfdbfe;
  --accent: #1d4ed8;
  --selected-fill: #dbeafe;
  --selected-border: #93c5fd;
  --selected-text: #1e3a8a;
  --danger-text: #b91c1c;
  --danger-fill: #f8d7da;
  --streak: #fbbf24;
  --on-streak: #111827;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #151e30;
    --surface-muted: #1e293b;
    --border: #2a3750;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --primary: #93c5fd;
    --on-primary: #0b1220;
    --banner: #12366b;
    --accent: #93c5fd;
    --selected-fill: #1b3358;
    --selected-border: #3b6db3;
    --selected-text: #dbeafe;
    --danger-text: #fca5a5;
    --danger-fill: #451a22;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 72rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: clamp(16px, 4vw, 32px);
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 -apple-system,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

a {
  color: inherit;
  text-decoration: none;
}

ol,
ul {
  list-style: none;
}

time {
  display: inline-block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

:target {
  scroll-margin-top: 16px;
}

.secondary {
  color: var(--text-secondary);
}

.member-text {
  white-space: pre-line;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  overflow: visible;
  fill: currentColor;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-block: clamp(12px, 2.5vw, 24px);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: clamp(1.125rem, 5.6vw, 1.5rem);
  font-weight: 700;
  letter-spacing: -0.02em;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 40px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.site-footer a {
  padding: 12px 10px;
}

.site-footer a:hover {
  text-decoration: underline;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  border-color: transparent;
  background: var(--danger-text);
  color: var(--on-primary);
}

.button:hover,
.button:active {
  opacity: 0.85;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--avatar-size);
  height: var(--avatar-size);
  border-radius: 50%;
  background: var(--selected-fill);
  color: var(--selected-text);
  font-size: calc(var(--avatar-size) * 0.42);
  font-weight: 700;
  object-fit: cover;
}

.thumbnail {
  position: relative;
  display: block;
  overflow: hidden;
  aspect-ratio: 1;
}

.thumbnail > * {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .thumbnail img {
    transition: scale 0.2s;
  }

  .thumbnail:hover img {
    scale: 1.04;
  }
}

.counts {
  display: flex;
  flex: none;
  gap: 0.7em;
}

.counts > span {
  display: flex;
  align-items: center;
  gap: 0.3em;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 24px;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--selected-fill);
  color: var(--selected-text);
  font-size: 26px;
}

.icon-circle.danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 22rem;
  margin: 56px auto;
  text-align: center;
}

.empty-state p {
  text-wrap: balance;
  color: var(--text-secondary);
}

form {
  display: grid;
  gap: 6px;
}

form .button {
  min-height: 48px;
  margin-top: 6px;
}

label {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  padding-inline: 14px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--text-secondary);
}

input[aria-invalid] {
  border-color: var(--danger-text);
  outline-color: var(--danger-text);
}

.field-error {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  color: var(--danger-text);
  font-size: 0.875rem;
  font-weight: 600;
}
