@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  /* Unlike `hidden`, this stops the browser scrolling to a sheet that is still off the screen. */
  overflow: clip;
}

/* A phone's scroll bars take no room, and its text fields have no focus ring of their own. */
#root:not(:has(.workbench)) {
  * {
    scrollbar-width: none;
  }

  :is(input, textarea) {
    outline: none;
  }
}

/* On a phone, text in a row shrinks below its longest word. A browser must be told to let it. */
:where([dir='auto']) {
  min-width: 0;
}

/* A covered screen keeps its size on a phone, and so its list keeps its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
