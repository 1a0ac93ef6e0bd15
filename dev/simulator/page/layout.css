.page {
  display: grid;
  grid-template: 100vh / 220px minmax(560px, 1fr) 290px;
}
.sidebar {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 24px 16px;
  background: var(--navy) linear-gradient(var(--royal), var(--navy) 60%);
  color: var(--on-hero);
}
.sidebar .field {
  color: inherit;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.brand img {
  width: 44px;
}
.brand strong {
  font-size: 18px;
}
[role='tab'] {
  display: block;
  width: 100%;
  padding: 11px 14px;
  border-radius: 12px;
  font-weight: 700;
  text-align: left;
}
[role='tab'][aria-selected='true'] {
  background: var(--gold);
  color: var(--navy);
}
main {
  padding: 24px;
  overflow-y: auto;
}
[role='tabpanel']:not([hidden]) {
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100%;
}
aside {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px 24px 24px 0;
}
.push-log {
  flex: 1;
  overflow-y: auto;
}
