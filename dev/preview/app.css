@import '@fontsource-variable/inter/opsz.css';

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  min-width: 0;
  overflow: hidden;
}

body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Safe area insets. react-native-safe-area-context measures this element. */
body > div[style*='safe-area-inset'] {
  padding-top: 20px !important;
}

@media (min-height: 700px) {
  body > div[style*='safe-area-inset'] {
    padding-top: 47px !important;
    padding-bottom: 26px !important;
  }
}

/* react-native-web draws a teal Material 1 switch; this one is phone-sized. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 26px !important;
  height: 26px !important;
  margin-top: 2px !important;
  margin-left: 2px !important;
  background: #fff !important;
  box-shadow: none !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -28px !important;
}
