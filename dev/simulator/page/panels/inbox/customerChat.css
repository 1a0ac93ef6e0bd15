.customer-chat {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 220px minmax(0, 1fr);
  gap: 16px;
  min-height: 0;
}
.customer-list {
  flex: 1;
  padding: 6px;
  overflow-y: auto;
}
.customer-list button {
  display: grid;
  width: 100%;
  padding: 8px 10px;
  border-radius: 12px;
  text-align: left;
}
.customer-list [aria-current='true'] {
  background: var(--info-fill);
}
.chat {
  display: flex;
  flex-direction: column;
  padding: 0;
}
.chat header,
.chat-composer {
  padding: 14px 16px;
}

/* column-reverse keeps the scroll position at the newest message. */
.chat-thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  border-block: 1px solid var(--border);
  background: var(--background);
  overflow-y: auto;
}
.bubble {
  width: fit-content;
  max-width: 80%;
  margin-top: 8px;
  padding: 9px 13px;
  border-radius: 16px 16px 16px 4px;
  background: var(--info-fill);
  white-space: pre-wrap;
}
.bubble.customer {
  margin-left: auto;
  border-radius: 16px 16px 4px;
  background: var(--royal);
  color: var(--on-hero);
}
.bubble.ai {
  background: var(--ai-fill);
}
.bubble.ai strong {
  color: var(--ai);
}
.bubble strong,
.bubble time {
  display: block;
  font-size: 12px;
}
.bubble time {
  opacity: 0.85;
  text-align: right;
}
.bubble img {
  display: block;
  max-width: 100%;
  max-height: 220px;
  margin-block: 4px;
  border-radius: 10px;
}
