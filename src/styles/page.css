/* What only a browser needs. The colours come from protocol/colors.ts. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  background: var(--house);
  color: var(--text);
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  text-wrap: pretty;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--brass);
  outline-offset: 2px;
}

input:focus-visible,
textarea:focus-visible,
select:focus-visible {
  outline-offset: -1px;
}

textarea {
  field-sizing: content;
}

svg {
  flex-shrink: 0;
}
