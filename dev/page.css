@font-face {
  font-family: 'PlaypenSans-Regular';
  src: url('../assets/fonts/PlaypenSans-Regular.ttf');
}
@font-face {
  font-family: 'PlaypenSans-SemiBold';
  src: url('../assets/fonts/PlaypenSans-SemiBold.ttf');
}
@font-face {
  font-family: 'ChalktrailKai-Bold';
  src: url('../assets/fonts/ChalktrailKai-Bold.ttf');
}
@font-face {
  font-family: 'ChalktrailMath-Italic';
  src: url('../assets/fonts/ChalktrailMath-Italic.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../assets/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #15261f;
  color-scheme: dark;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid #ffd966;
  outline-offset: -2px;
}

dialog {
  width: min(640px, 80vw);
  border-radius: 16px;
}
dialog pre {
  font: 14px/1.5 sans-serif;
  white-space: pre-wrap;
}

#announcements {
  position: absolute;
  top: 0;
  overflow: hidden;
  width: 1px;
  height: 1px;
}
