@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #dbe1ed;
}
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone an icon does not shrink. */
svg {
  flex-shrink: 0;
}

/* device/fontScale.ts sets these properties. */
[data-scaled-text] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}

/* On a phone an inactive screen keeps its size, so its lists keep their rows and scroll position. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
