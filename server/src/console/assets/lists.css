.table-scroll {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  height: 55px;
  padding: 5px 8px;
  border-top: 1px solid var(--divider);
  text-align: left;
}

.table :is(th, td):first-child {
  padding-left: var(--card-padding);
}

.table :is(th, td):last-child {
  padding-right: var(--card-padding);
}

:is(.table, .field-table) thead th {
  height: 32px;
  color: var(--ink-muted);
  font-size: 0.75rem;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.table thead th {
  border: 0;
  background: var(--fill);
}

.table .number {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.table .badge {
  margin-block: 1px;
}

.table .total :is(th, td) {
  height: 40px;
  background: var(--accent-tint);
  font-weight: 600;
}

.rows {
  padding: 0;
  list-style: none;
}

.rows > li + li,
.card-header + .rows {
  border-top: 1px solid var(--divider);
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 55px;
  padding: 10px var(--card-padding);
}

.row > .icon {
  color: var(--ink-muted);
}

.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.row-title {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
}

.row-text .badge {
  margin-top: 4px;
}

.capitalised {
  text-transform: capitalize;
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

/* The link covers its row, under the row's own buttons. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

:is(.row, tr):has(.row-link) {
  position: relative;
}

:is(.row, tr):has(.row-link:is(:hover, :active)) {
  background: var(--background);
}

.row .button {
  position: relative;
}

.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 48px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent);
}

.thumbnail img {
  width: 64px;
  height: 48px;
  object-fit: cover;
}

.move-buttons {
  display: flex;
  flex: none;
  margin-right: -10px;
}

@media (max-width: 350px) {
  .table :is(th, td) {
    padding-inline: 5px;
  }
}
