/* react-native-web's font stack asks for Segoe UI where Apple's system font is absent. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  font-variation-settings: 'opsz' 19;
  size-adjust: 97%;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

@font-face {
  font-family: Menlo;
  src: local('Menlo'), local('DejaVu Sans Mono'), local('Consolas'), local('Liberation Mono');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  min-height: 100dvh;
  margin: 0;
  background: #d9dce3;
  font:
    14px 'Segoe UI',
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* The status bar and the home indicator. Each is black or white, opposite to what is behind it. */
#phone::before,
#phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.85) contrast(100) invert(1);
}

#phone::before {
  inset: 0 0 auto;
  height: var(--top-inset);
  mask: url('./statusBar.svg') center no-repeat;
}

#phone::after {
  inset: auto calc(50% - 69px) calc(var(--bottom-inset) - 26px);
  height: 5px;
  border-radius: 3px;
}

#phone [role='searchbox'] {
  outline: none;
}

/* Draws react-native-web's Material switch in the shape of the iOS one. */
#phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  &:has(> :disabled) {
    opacity: 0.5;
  }
  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
  }
  &:has(> :checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

#panel {
  display: none;
  width: 300px;

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    min-width: 0;
    margin: 0 0 20px;
    padding: 8px 0 0;
    border: 0;
  }
  legend {
    padding: 0;
    font-weight: 600;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
  }
  code {
    width: 100%;
    font-size: 13px;
    user-select: all;
  }
  button,
  select {
    flex: auto;
    padding: 6px 10px;
    border: 1px solid #b3b7c0;
    border-radius: 8px;
    background: #fff;
    font: inherit;
  }
}

@media (min-width: 600px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 48px;
    box-shadow: 0 0 0 8px #111;
  }
}

@media (min-width: 820px) {
  #panel {
    display: block;
  }
}
