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

#root {
  display: flex;
}

/*
 * The navigator takes covered screens out of the layout. A virtualised list there would measure its
 * rows as zero high and mount every one of them, so they keep their size and are only not drawn.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
