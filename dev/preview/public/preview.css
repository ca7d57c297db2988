@font-face {
  font-family: Ionicons;
  src: url('/fonts/Ionicons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  font:
    15px Roboto,
    system-ui,
    sans-serif;
  background: light-dark(#d3d8e0, #252b38);
}
body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body * {
  scrollbar-width: none;
}
body :is(input, textarea, [tabindex]):focus {
  outline: none;
}

/* The stack hides a covered screen with display: none, in which FlashList measures 0 and mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, text does not shrink by default, and breaks inside a word that is wider than its parent. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* Unlike a phone, the web renderer ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background: white !important;
}

.controls {
  display: none;
}

/* The body is the phone, and its transform makes the app's modals cover only the phone. */
@media (min-width: 700px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
    transform: translateZ(0);
  }
  .controls {
    display: grid;
    gap: 16px;
    width: 240px;
  }
}

.controls h1 {
  margin: 0;
  font-size: 18px;
}
.controls label {
  display: grid;
  gap: 6px;
}
.controls select,
.device-app button,
.device-app .file-button,
.date-input {
  padding: 10px 12px;
  border: 1px solid #8893a5;
  border-radius: 10px;
  font: inherit;
  cursor: pointer;
}

.device-app {
  box-sizing: border-box;
  width: 370px;
  max-width: 96vw;
  max-height: 90vh;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  color: white;
  background: #11151d;
  overflow-wrap: anywhere;
}
.device-app::backdrop {
  background: rgb(0 0 0 / 60%);
}
.device-app h2 {
  margin: 0 0 12px;
  font-size: 18px;
}
.device-app button,
.device-app .file-button {
  color: inherit;
  background: none;
}
.device-app .actions {
  display: flex;
  justify-content: space-between;
  margin-bottom: 12px;
}
.device-app .samples {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 6px;
}
.device-app .samples button {
  padding: 0;
  border: 0;
  overflow: hidden;
}
.device-app .samples :is(img, video) {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.push-banners {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
.push-banners a {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 20px;
  color: light-dark(#141b2a, #eff2f7);
  background: light-dark(#fff, #39414f);
  box-shadow: 0 6px 24px rgb(0 0 0 / 35%);
  text-decoration: none;
  overflow-wrap: anywhere;
  animation: push-banner 5s forwards;
}
.push-banners small {
  opacity: 0.75;
}
@keyframes push-banner {
  0%,
  100% {
    opacity: 0;
  }
  4%,
  96% {
    opacity: 1;
  }
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
