@import '@fontsource-variable/inter/opsz.css';

body {
  margin: 0;
  background: #dde2ea;
  color: #0e1726;
  font:
    14px 'Inter Variable',
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

iframe {
  border: 8px solid #0e1726;
  border-radius: 48px;
}

aside {
  width: 380px;
}

h1 {
  margin: 8px 0;
  font-size: 22px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 16px 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}

button,
aside a {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: #fff;
  color: #1560e8;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
