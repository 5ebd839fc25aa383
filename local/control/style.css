@font-face {
  font-family: Newsreader;
  src: url('title.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f7f4ee, #121412);
  --surface: light-dark(#ffffff, #1c1f1c);
  --text: light-dark(#1b1d1a, #f1ede4);
  --muted: light-dark(#625f57, #a9a59a);
  --hairline: light-dark(#e4ded2, #30342f);
  --primary: light-dark(#17392f, #d3b983);
  --accent: light-dark(#82622a, #d3b983);
  --danger: light-dark(#a3352b, #f0968b);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 40rem;
  margin: auto;
  padding: 48px 20px;
}

h1,
h2 {
  font:
    2.125rem/1.2 Newsreader,
    serif;
}

h2 {
  margin-top: 36px;
  font-size: 1.375rem;
}

p,
small {
  color: var(--muted);
}

p {
  margin-top: 6px;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  font-size: 0.8125rem;
}

code {
  color: var(--text);
  white-space: nowrap;
  user-select: all;
}

.eyebrow {
  margin-bottom: 6px;
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.card {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);
}

ul.card {
  padding-block: 4px;
}

li {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  justify-content: space-between;
  padding-block: 12px;
}

li + li {
  border-top: 1px solid var(--hairline);
}

form {
  display: grid;
  gap: 8px;
}

input,
select,
.button {
  min-height: 44px;
  padding-inline: 16px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-color: var(--hairline);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.primary {
  margin-top: 10px;
  border: 0;
  background: var(--primary);
  color: var(--background);
}

.problem {
  color: var(--danger);
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 8px;
}

.fields label {
  display: grid;
  gap: 4px;
  font-size: 0.8125rem;
}

.fields input,
.fields select {
  width: 100%;
  font-size: 0.9375rem;
}

option {
  background: var(--surface);
}
