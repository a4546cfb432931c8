.event-summary,
.event-places {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}

.event-summary > :first-child {
  flex: 1 1 240px;
}

.event-actions {
  display: grid;
  gap: 8px;
}

.event-actions h2 {
  margin-bottom: 6px;
}

.event-actions > .button {
  justify-content: flex-start;
}

.booking-details {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 22px 24px;
}

.booking-details dt {
  color: var(--ink-muted);
}

.booking-note {
  white-space: pre-line;
}

.inactive-bookings .row {
  padding-inline: 0;
}
