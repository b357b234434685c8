@font-face {
  font-family: Figtree-Regular;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
  user-select: none;
}
#panel {
  display: none;
}
* {
  scrollbar-width: none;
}

/* In a large window the page itself shrinks to a phone, with the panel beside it. */
@media (min-width: 760px) and (min-height: 520px) {
  html {
    position: relative;
    top: max(16px, 50vh - 422px);
    left: calc(50vw - 357px);
    width: 390px;
    height: min(844px, 100vh - 32px);
    background: #8b9691;
  }
  /* The transform keeps sheets and dialogs, which are fixed, inside the phone. */
  body {
    transform: translate(0);
    box-shadow: 0 8px 40px #0005;
  }
  #panel {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 24px);
    box-sizing: border-box;
    width: 300px;
    max-height: 100%;
    overflow: auto;
    padding: 4px 16px 16px;
    border-radius: 12px;
    background: #fff;
    color: #14211d;
    font:
      14px/1.4 Figtree-Regular,
      sans-serif;
  }
  #panel h2 {
    margin: 16px 0 6px;
    font:
      15px Figtree-Bold,
      sans-serif;
  }
  #panel p {
    margin: 6px 0;
  }
}
