@font-face {
  font-family: Poppins-Regular;
  src: url('/static/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('/static/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('/static/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('/static/fonts/Poppins-Bold.ttf');
}

html {
  background: #d9dee6;
  height: 100%;
}

/* The body is the phone's screen. Its transform keeps modals, which are fixed, inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translate(0);
}

#phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#phone * {
  scrollbar-width: none;
}

input[dir],
textarea {
  outline: none;
}

/* A picker is all but transparent, which axe would report as low contrast. */
select {
  opacity: 0 !important;
}

#panel {
  display: none;
}

@media (min-width: 860px) {
  body {
    height: min(844px, 100% - 32px);
    margin: 16px 0 0 calc(50% - 410px);
    width: 390px;
  }

  #phone {
    box-shadow: 0 4px 24px #0003;
  }

  #panel {
    display: block;
    font:
      14px/1.6 system-ui,
      sans-serif;
    inset: 0 auto 0 422px;
    overflow: auto;
    position: absolute;
    width: 400px;
  }

  #panel h2 {
    font-size: 15px;
    margin: 16px 0 4px;
  }

  #panel label {
    display: block;
  }

  #panel button {
    margin-right: 8px;
  }

  #panel p {
    margin: 4px 0;
    white-space: pre-wrap;
  }
}
