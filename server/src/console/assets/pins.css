.pins {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
  gap: 12px;
}

.pin {
  position: relative;
  padding: 12px 16px 16px;
}

.pin > p:not(:empty) {
  margin-top: 8px;
}

.pin-heading {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  margin-bottom: 10px;
}

.pin-heading .disc {
  width: 40px;
  height: 40px;
  font-family: var(--serif);
}

.pin-buttons {
  display: flex;
  gap: 6px;
}

.pin .button {
  gap: 4px;
  padding: 0 6px;
}

.pin-buttons .button {
  flex: auto;
}
