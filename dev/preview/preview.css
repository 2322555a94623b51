@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'PressStart2P-Regular';
  src: url('../../assets/fonts/PressStart2P-Regular.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Phones draw neither scroll bars nor a focus ring inside text fields. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

@font-face {
  font-family: 'KlaxaPixelJa-Regular';
  src: url('../../assets/fonts/KlaxaPixelJa-Regular.otf');
}

@font-face {
  font-family: 'KlaxaPixelZh-Regular';
  src: url('../../assets/fonts/KlaxaPixelZh-Regular.otf');
}
