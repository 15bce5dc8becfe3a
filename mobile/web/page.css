html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Lists scroll inside the app, as on a phone; the page itself stays put. */
body {
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

/* As on a phone, each line takes its direction from its own first letter. */
[dir='auto'] {
  unicode-bidi: plaintext;
}

#root {
  display: flex;
}

/* A long press on a control selects no text. */
:is([role='button'], [role='checkbox'], [role='radio'], [role='switch'], [role='tab']) {
  user-select: none;
  -webkit-user-select: none;
}
