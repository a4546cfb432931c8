.card {
  padding: var(--card-padding);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: 0 1px 4px var(--dark-overlay);
}

/* For a table or list that runs to the card's edges. */
.card.flush {
  padding: 0;
  overflow: hidden;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  min-height: 64px;
  padding: 10px var(--card-padding);
}

.card-header.tinted {
  gap: 0;
  background: var(--fill);
}

.card-note {
  padding: 0 var(--card-padding) var(--card-padding);
  color: var(--ink-secondary);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 4px 16px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--card);
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
}

.button:is(:hover, :active) {
  background: var(--fill);
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button.primary:is(:hover, :active) {
  background: var(--accent-dark);
}

.button.tonal {
  border-color: transparent;
  background: var(--accent-tint);
  color: var(--accent);
}

.button.danger {
  color: var(--danger);
}

.button.primary.danger {
  background: var(--danger);
  color: var(--on-accent);
}

.button.quiet {
  border-color: transparent;
  color: var(--accent);
}

.button.quiet:not(:hover, :active) {
  background: none;
}

.button.icon-only {
  padding: 0;
}

.button:disabled {
  opacity: 0.3;
  pointer-events: none;
}

.button[aria-busy='true'] {
  cursor: progress;
  opacity: 0.7;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  padding: 0 8px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: var(--control-radius);
  overflow-wrap: anywhere;
}

.notice:focus-visible {
  outline: none;
}

.notice h2 {
  font-size: 1rem;
}

.notice ul {
  padding-left: 20px;
}

.notice a:not(.button) {
  color: inherit;
  font-weight: 600;
}

.disc,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-weight: 600;
}

.badge,
.notice,
.disc {
  background: var(--fill);
  color: var(--ink-secondary);
}

:is(.badge, .notice, .disc).success,
.disc.large {
  background: var(--accent-tint);
  color: var(--accent);
}

:is(.badge, .notice, .disc).sand {
  background: var(--sand);
  color: var(--sand-ink);
}

:is(.badge, .notice, .disc).danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.disc.large {
  width: 64px;
  height: 64px;
}

.disc.large .icon {
  width: 30px;
  height: 30px;
}

.avatar {
  background: var(--sand-strong);
  color: var(--ink);
  font-size: 0.8125rem;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  gap: 16px;
}

.stat {
  padding: 14px 16px;
  color: var(--ink-secondary);
  text-decoration: none;
}

.stat strong {
  display: block;
  color: var(--accent);
  font-size: 1.375rem;
}

a.stat:is(:hover, :active) {
  background: var(--accent-tint);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 460px;
  margin: auto;
  padding: 40px 16px;
  text-align: center;
}

.dialog {
  width: min(420px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: var(--card-radius);
  background: var(--card);
  color: var(--ink);
  text-align: left;
}

.dialog::backdrop {
  background: var(--backdrop);
}

.toast {
  position: fixed;
  inset: auto 16px 84px;
  z-index: 3;
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  margin: auto;
  padding: 12px 20px 12px 16px;
  border-radius: 24px;
  background: var(--ink);
  color: var(--on-accent);
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: hide-toast 0s 7s forwards;
}

.toast .icon {
  color: var(--tab-active);
}

@keyframes hide-toast {
  to {
    visibility: hidden;
  }
}
