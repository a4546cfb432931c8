.file-picker {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 20px;
  padding: var(--card-padding);
  border: 1.5px dashed var(--outline);
  border-radius: var(--control-radius);
  background: var(--background);
}

.steps {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.steps pre {
  margin: 8px 0 0;
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--fill);
  font-size: 0.8125rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: all;
}

.table.compact tbody :is(th, td) {
  height: 36px;
  white-space: nowrap;
}

.table td.changed {
  background: var(--sand);
}

.table td.removed {
  background: var(--danger-tint);
}

.table del {
  color: var(--ink-secondary);
  font-size: 0.75rem;
}

.table ins {
  font-weight: 600;
  text-decoration: none;
}

.row.removed .row-title {
  color: var(--ink-muted);
  text-decoration: line-through;
}

.row-status {
  flex: none;
  align-self: start;
  width: 72px;
  text-align: right;
}

.caption.difference {
  color: var(--sand-ink);
  font-weight: 600;
}

.choice-rows > li {
  padding: 12px 0;
  overflow-wrap: anywhere;
}

.choice-rows > li:last-child {
  padding-bottom: 0;
}

.choice-rows .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.choice-fields {
  display: grid;
  gap: 6px;
  margin-top: 6px;
}

/* A tee's name is shown only beside a role that takes one. */
.choice-fields .field + .field {
  display: none;
}

.choice-fields .field:has(option[value$=':']:checked) + .field {
  display: block;
}

.preview-bar {
  margin-top: -4px;
}

@media screen and (min-width: 1100px) {
  .columns.preview-columns {
    grid-template: 'warnings choices' auto 'result choices' 1fr / minmax(0, 1fr) 330px;
    row-gap: 0;
  }

  .preview-warnings {
    grid-area: warnings;
    margin-bottom: 16px;
  }

  .preview-choices {
    grid-area: choices;
  }

  .preview-result {
    grid-area: result;
  }
}
