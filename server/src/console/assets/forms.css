.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

.field {
  position: relative;
  grid-column: 1 / -1;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.label {
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.optional {
  margin-left: 4px;
  color: var(--ink-muted);
  font-weight: 400;
}

/* iOS zooms in on a field whose text is under 16px. */
:where(input:not([type='checkbox'], [type='radio'], [type='file'])),
select,
textarea {
  display: block;
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: var(--card);
  font-size: 1rem;
}

select {
  padding-right: 40px;
  background: var(--card) url('chevron.svg') no-repeat right 10px center / 20px;
  appearance: none;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--ink-muted);
}

:is(input:not([type='checkbox'], [type='radio']), select, textarea):focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true']:not([type='file']) {
  border-color: var(--danger);
  box-shadow: inset 0 0 0 1px var(--danger);
}

.field-notes > :not(:empty) {
  margin-top: 4px;
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.check,
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  cursor: pointer;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  padding: 8px 14px 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
}

.choice:has(.caption) {
  flex: 1 1 200px;
  font-weight: 600;
}

.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}

details.card summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: -10px 0;
  padding: 10px 0;
  list-style: none;
}

details.card[open] summary .icon {
  rotate: 180deg;
}

.field-table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

.field-table :is(th, td) {
  padding: 3px 0 3px 6px;
  text-align: left;
  vertical-align: top;
}

.field-table thead th {
  vertical-align: bottom;
}

.field-table th:first-child {
  width: 15%;
  padding-left: 0;
}

.field-table tbody th {
  padding-top: 14px;
}

.field-table [type='time'] {
  padding-inline: 8px 4px;
}

.field-table ::-webkit-calendar-picker-indicator {
  margin: 0;
}

.position-control {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  column-gap: 8px;
}

.position-control .button {
  padding: 0 12px;
}

.position-control .caption {
  grid-column: 1 / -1;
}

.media-control {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
}

.media-preview {
  display: grid;
  place-items: center;
  width: 208px;
  height: 117px;
  overflow: hidden;
  border-radius: var(--control-radius);
  background: var(--fill);
  color: var(--ink-muted);
}

.media-preview :is(img, video) {
  width: inherit;
  height: inherit;
  object-fit: cover;
}

.media-preview .icon {
  width: 32px;
  height: 32px;
}

.media-actions {
  display: grid;
  flex: 1 1 240px;
  align-content: start;
  gap: 4px;
  min-width: 0;
}

[type='file'] {
  width: 100%;
  color: var(--ink-secondary);
}

::file-selector-button {
  height: var(--control-height);
  margin-right: 12px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--card);
  color: var(--ink);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.form-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 8px;
  margin: -12px -4px 0;
  padding: 12px 4px;
  background: var(--background);
}

.form-bar .button {
  flex: 1 1 auto;
}

@media (min-width: 601px) {
  .field.half {
    grid-column: auto;
  }

  .form-bar .button {
    flex: none;
    min-width: 120px;
  }
}
