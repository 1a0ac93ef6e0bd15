.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  align-items: start;
  gap: 16px;
}
.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
.hint {
  color: var(--text-secondary);
  font-size: 13px;
}
.error {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--error-fill);
  color: var(--error);
}
.badge {
  display: inline-block;
  margin-block: 2px;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--info-fill);
  font-size: 12px;
  font-weight: 700;
}
.field {
  display: grid;
  gap: 6px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 700;
}
.button {
  position: relative;
  flex: none;
  padding: 11px 16px;
  border-radius: 12px;
  background: var(--action);
  color: var(--on-action);
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}
.button.secondary {
  background: var(--muted);
  color: var(--action);
}
.button:has(:focus-visible) {
  outline: 2px solid var(--action);
}
.button input[type='file'] {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--muted);
}
.segments button {
  flex: auto;
  padding: 7px 4px;
  border-radius: 9px;
}
.segments [aria-pressed='true'] {
  background: var(--action);
  color: var(--on-action);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chips button {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 16px;
  color: var(--text-secondary);
  font-size: 12px;
}
