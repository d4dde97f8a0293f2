html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Montserrat_500Medium, sans-serif;
  font-synthesis: none;
}

#root {
  display: flex;
}

* {
  box-sizing: border-box;
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}

/* The `html` prefix outranks the classes of react-native-web. Fields show focus on their frame. */
html :focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid var(--accent);
}

html [hidden] {
  display: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
