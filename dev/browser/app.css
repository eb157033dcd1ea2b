@font-face {
  font-family: Kanit-Regular;
  src: url('../../src/assets/fonts/Kanit-Regular.ttf');
}

@font-face {
  font-family: Kanit-Medium;
  src: url('../../src/assets/fonts/Kanit-Medium.ttf');
}

@font-face {
  font-family: Kanit-Bold;
  src: url('../../src/assets/fonts/Kanit-Bold.ttf');
}

@font-face {
  font-family: PatrickHand-Regular;
  src: url('../../src/assets/fonts/PatrickHand-Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

#app:empty {
  display: none;
}

/* A phone's scroll indicators take no width. */
#app *,
[aria-modal] * {
  scrollbar-width: none;
}

/* A desktop browser reports no safe-area insets, so the phone frame supplies them. */
.inside-phone-frame body > [style*='safe-area-inset'] {
  padding: 47px 0 28px !important;
}

/* A phone's multiline input grows with its text. */
#app textarea {
  field-sizing: content;
}

/* On a phone, a long word breaks instead of setting the minimum width of its text. */
body [dir='auto'] {
  overflow-wrap: anywhere;
}
