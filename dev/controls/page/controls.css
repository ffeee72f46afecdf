:root {
  color-scheme: light dark;
  --background: light-dark(#f3f6fd, #080d1f);
  --card: light-dark(#ffffff, #131b36);
  --tint: light-dark(#e1e9ff, #1f2b55);
  --text: light-dark(#0b1533, #edf1ff);
  --muted: light-dark(#55618a, #9ca8d0);
  --primary: light-dark(#1b3fb0, #9db4ff);
  --charging: light-dark(#2a7410, #9be84a);
  --warning: light-dark(#8a5a00, #ffc857);
  --header: #0c2a86;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: 12px 24px;
  border-radius: 0 0 20px 20px;
  background: var(--header);
  color: var(--text);
  color-scheme: dark;
}

header a {
  color: inherit;
}

h1 {
  font-size: 20px;
}

h2 {
  font-size: 16px;
}

#error {
  flex: 1;
  color: var(--warning);
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 16px;
  padding: 16px;
}

iframe {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 100px, 844px);
  border: 8px solid light-dark(#0b1533, #1f2b55);
  border-radius: 36px;
}

.column {
  display: grid;
  flex: 1 1 360px;
  gap: 12px;
  max-width: 520px;
}

section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 4px rgb(11 21 51 / 8%);
}

fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}

fieldset:disabled {
  opacity: 0.4;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px 24px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

button,
select,
input {
  color: inherit;
  font: inherit;
}

select,
input[type='number'] {
  min-width: 0;
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
}

input[type='number'] {
  width: 72px;
}

input[type='checkbox'] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--tint);
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--card);
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
}

dd {
  font-family: ui-monospace, monospace;
  overflow-wrap: anywhere;
  user-select: all;
}

dt,
.note {
  color: var(--muted);
  font-size: 13px;
}

summary {
  padding: 4px 0;
  color: var(--primary);
  cursor: pointer;
}
