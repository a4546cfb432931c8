@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url('inter-600.ttf');
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fraunces-600.ttf');
}

:root {
  --control-height: 44px;
  --control-radius: 12px;
  --card-radius: 16px;
  --card-padding: 20px;
  --serif: Fraunces, Georgia, serif;
}

*,
::before,
::after {
  box-sizing: border-box;
}

html {
  scroll-padding: 96px 0;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}

h1 {
  font: 600 1.75rem/1.2 var(--serif);
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--accent);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

/* A tap that dismisses a popover must not also press what is behind it. */
body:has(:popover-open) main {
  pointer-events: none;
}

:popover-open {
  pointer-events: auto;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
  vertical-align: middle;
}

.muted {
  color: var(--ink-secondary);
}

.caption {
  display: block;
  color: var(--ink-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.actions:empty {
  display: none;
}

.actions.end {
  justify-content: flex-end;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: absolute;
  z-index: 3;
  margin: 8px;
}

@media (max-width: 600px) {
  :root {
    --card-padding: 16px;
  }

  .desk-only {
    display: none !important;
  }
}

@media print {
  body {
    background: none;
  }

  .sidebar,
  .skip-link,
  .back-link,
  .page-header .actions,
  .toast,
  .screen-only {
    display: none !important;
  }
}
