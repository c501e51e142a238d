/* What only a browser needs. The colours are `house`, `text` and `brass` of theme.ts. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #1b1023;
  color: #fbf4ee;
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
  outline: 2px solid #f2c572;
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
