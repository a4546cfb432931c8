.door-count {
  margin-left: 4px;
  color: var(--ink-muted);
  font-size: 0.875rem;
  font-weight: 400;
}

.door-search {
  position: relative;
  flex: 0 1 240px;
}

.door-search .icon {
  position: absolute;
  inset: 0 12px;
  margin: auto 0;
  color: var(--ink-muted);
}

.door-search input {
  padding-left: 40px;
}

.door-table {
  overflow-wrap: anywhere;
}

.door-table thead {
  white-space: nowrap;
}

.door-table tbody th {
  width: 30%;
}

.door-table a {
  display: block;
  min-height: var(--control-height);
  color: inherit;
  text-decoration: none;
}

.door-table a:is(:hover, :active) {
  color: var(--accent);
  text-decoration: underline;
}

.door-party {
  width: 64px;
  font-size: 1.0625rem;
  font-weight: 600;
}

.door-note {
  color: var(--ink-secondary);
  font-size: 0.875rem;
  white-space: pre-line;
}

.door-arrival {
  width: 0;
}

.door-arrival .button {
  width: 7.5rem;
  padding-inline: 0;
  white-space: nowrap;
}

.door-no-match:not(:empty) {
  padding: var(--card-padding);
  text-align: center;
}

/* A printed list always has every booking. */
@media screen {
  .door-table tr.filtered-out {
    display: none;
  }
}

/* On a phone the totals take less height, and each booking's note goes under its name. */
@media screen and (max-width: 600px) {
  .door-stats {
    gap: 8px;
  }

  .door-stats .stat {
    padding: 8px 12px;
    font-size: 0.8125rem;
  }

  .door-search {
    flex-basis: 100%;
  }

  .door-table thead,
  .door-note:empty {
    display: none;
  }

  .door-table tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto auto;
    align-items: center;
    gap: 2px 12px;
    padding: 10px var(--card-padding);
    border-top: 1px solid var(--divider);
  }

  .table.door-table tbody :is(th, td) {
    width: auto;
    height: auto;
    padding: 0;
    border: 0;
  }

  .door-party::before {
    content: '×';
    color: var(--ink-muted);
    font-weight: 400;
  }

  .door-note {
    grid-area: 2 / 1 / auto / -1;
  }

  .door-arrival .button {
    width: 6.5rem;
  }
}

@media print {
  .card {
    border-radius: 0;
    box-shadow: none;
  }

  .door-table tr {
    break-inside: avoid;
  }

  /* With its label hidden, the button is an empty box to tick. */
  .door-arrival .button:not(.tonal) {
    width: 28px;
    min-width: 0;
    min-height: 28px;
    border-color: var(--ink);
    border-radius: 4px;
    vertical-align: middle;
  }

  .door-no-match {
    display: none;
  }
}
