@font-face {
  font-family: Ionicons;
  src: url('/vendor/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #95a1b266 transparent;
}

:focus-visible {
  outline: 2px solid #3b82f6;
  outline-offset: -2px;
}

/* A text field shows its focus on its frame, or by its caret. */
input:not([type='date'], [type='time']):focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Multiline inputs grow with their text, as they do on a phone. */
textarea {
  field-sizing: content;
}
