.sidebar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  justify-content: space-between;
  gap: 16px;
  height: 64px;
  padding: 10px 16px;
  background: var(--ink);
  color: var(--tab-idle);
}

.sidebar :focus-visible {
  outline-color: var(--tab-active);
  outline-offset: -2px;
}

.brand,
.account button {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  text-align: left;
  text-decoration: none;
}

:is(.brand, .account button) > span {
  min-width: 0;
}

:is(.brand, .account) strong {
  display: block;
  overflow: hidden;
  color: var(--on-accent);
  text-overflow: ellipsis;
  white-space: nowrap;
}

:is(.brand, .account) small {
  display: block;
  color: var(--tab-idle);
  font-size: 0.8125rem;
}

.brand strong {
  font: 600 1.125rem/1.25 var(--serif);
}

.menu-button,
.menu nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 0;
  border-radius: 22px;
  color: inherit;
  text-decoration: none;
}

.menu-button,
.menu nav a[aria-current='page'] {
  background: var(--light-overlay);
  color: var(--tab-active);
  font-weight: 600;
}

.menu nav a:hover {
  color: var(--tab-active);
}

.menu {
  inset: 64px 0 auto;
  width: auto;
  max-height: calc(100dvh - 64px);
  margin: 0;
  padding: 8px 12px 16px;
  border: 0;
  border-radius: 0 0 var(--card-radius) var(--card-radius);
  background: var(--ink);
  color: inherit;
}

.menu::backdrop {
  top: 64px;
  background: var(--backdrop);
}

.menu nav {
  display: grid;
  gap: 2px;
}

.account {
  margin-top: auto;
  padding-top: 16px;
}

.account button {
  width: 100%;
  padding: 4px;
  border: 0;
  background: none;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  max-width: 1240px;
  padding: 16px 16px 48px;
}

.page.narrow {
  max-width: 800px;
}

.page-header {
  overflow-wrap: anywhere;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--control-height);
  margin: -12px 0 -4px -6px;
  font-weight: 600;
  text-decoration: none;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px 12dvh;
  background: var(--ink);
}

.standalone .card {
  padding: 24px;
}

@media (max-width: 600px) {
  .page-header .actions:has(> .button + .button),
  .page-header .actions > .button {
    flex-grow: 1;
  }
}

@media screen and (min-width: 860px) {
  .shell {
    display: grid;
    grid-template-columns: 216px minmax(0, 1fr);
    background: linear-gradient(to right, var(--ink) 216px, var(--background) 0);
  }

  .sidebar {
    flex-direction: column;
    gap: 20px;
    height: 100dvh;
    padding: 24px 10px 16px;
  }

  .sidebar .brand {
    padding: 0 4px;
  }

  .brand strong {
    white-space: normal;
  }

  .menu-button {
    display: none;
  }

  /* At a desk the popover is an ordinary column that is always shown. */
  .menu {
    position: static;
    display: flex;
    flex: 1;
    flex-direction: column;
    padding: 0;
    border-radius: 0;
  }

  .page {
    padding: 24px 24px 48px;
  }
}

@media screen and (min-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 300px;
  }
}
