@font-face {
  font-family: 'DM Sans';
  src: url('../../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  src: url('../../../assets/fonts/DMSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #040814);
  --card: light-dark(#ffffff, #0d1730);
  --muted: light-dark(#f1f5f9, #132040);
  --border: light-dark(#e2e8f0, #1e2b4d);
  --text: light-dark(#0f172a, #f8fafc);
  --text-secondary: light-dark(#475569, #cbd5e1);
  --action: light-dark(#1e3a8a, #f5c451);
  --on-action: light-dark(#ffffff, #040814);
  --info-fill: light-dark(#dbeafe, #14285a);
  --ai: light-dark(#7e22ce, #d8b4fe);
  --ai-fill: light-dark(#f3e8ff, #2a1848);
  --error: light-dark(#b91c1c, #fca5a5);
  --error-fill: light-dark(#fee2e2, #3a1418);
  --navy: #132559;
  --royal: #254ab0;
  --gold: #f5c451;
  --on-hero: #ffffff;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 'DM Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
}
h2 {
  font-size: 16px;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.55;
  cursor: default;
}
input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 42px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font:
    14px 'DM Sans',
    sans-serif;
}
