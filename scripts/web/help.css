@font-face {
  font-family: Newsreader;
  font-display: swap;
  src: url(/fonts/newsreader-latin-400-normal.woff2);
}
:root {
  color-scheme: light dark;
  --ground: #f7f4ee;
  --surface: #fff;
  --text: #1b1d1a;
  --muted: #625f57;
  --hairline: #e4ded2;
  --accent: #82622a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121412;
    --surface: #1c1f1c;
    --text: #f1ede4;
    --muted: #a9a59a;
    --hairline: #30342f;
    --accent: #d3b983;
  }
}
body {
  max-width: 720px;
  margin: 0 auto;
  padding: 12px 20px 64px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
h1,
h2,
ol li::marker {
  font-family: Newsreader, Georgia, serif;
  font-weight: 400;
}
h1 {
  margin: 0;
  font-size: 2.125rem;
  line-height: 1.2;
}
h2 {
  margin: 36px 0 8px;
  font-size: 1.375rem;
  scroll-margin-top: 20px;
}
h2:target,
ol li::marker,
nav a {
  color: var(--accent);
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
strong,
td:first-child {
  font-weight: 600;
}
nav a {
  display: inline-block;
  padding: 14px 0;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}
.summary,
small,
th,
td::before {
  color: var(--muted);
}
ol,
.index,
table {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);
}
ol {
  padding: 10px 16px 10px 40px;
}
ol li {
  padding: 4px;
}
.index {
  margin: 0;
  padding: 0 16px;
  list-style: none;
}
.index a {
  display: grid;
  padding: 12px 0;
}
.index li + li,
td {
  border-top: 1px solid var(--hairline);
}
table {
  width: 100%;
  border-spacing: 0;
  font-size: 0.9375rem;
}
th,
td {
  padding: 10px 14px;
  text-align: left;
  vertical-align: top;
}
th {
  font-size: 0.8125rem;
  font-weight: 400;
}
@media (max-width: 600px) {
  thead {
    display: none;
  }
  tr {
    display: block;
    padding: 12px 16px;
  }
  tr + tr {
    border-top: 1px solid var(--hairline);
  }
  td {
    display: flex;
    align-items: baseline;
    gap: 12px;
    padding: 3px 0;
    border: 0;
  }
  td + td::before {
    content: attr(data-column);
    flex: 0 0 36%;
    font-size: 0.8125rem;
  }
}
