:root {
  color-scheme: light dark;
  --background: light-dark(#f3f5f5, #0e1514);
  --surface: light-dark(#ffffff, #192221);
  --text: light-dark(#12211f, #e7eeed);
  --muted: light-dark(#566664, #9aaba8);
  --primary: light-dark(#0a6a62, #4cc9ba);
  --on-primary: light-dark(#ffffff, #04211e);
  --border: light-dark(#00000014, #ffffff1a);
  --fill: light-dark(#0000000d, #ffffff12);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  background: #073b37;
  color: #ffffff;
}
header strong {
  font-size: 18px;
}
header time {
  margin-left: auto;
  color: #e3b85c;
}
nav {
  display: flex;
  overflow-x: auto;
  padding: 0 8px;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
nav a {
  padding: 13px 12px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
nav a[aria-current] {
  color: var(--primary);
  box-shadow: inset 0 -2px var(--primary);
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 920px;
  margin: 0 auto;
  padding: 24px 20px 48px;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 32px;
}
h2 {
  font-size: 17px;
}
section {
  display: grid;
  gap: 12px;
  overflow-x: auto;
  padding: 16px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 8px;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
form.actions {
  gap: 8px;
}
label {
  display: grid;
  flex: 1 1 240px;
  gap: 6px;
  font-size: 13px;
  font-weight: 600;
}
input,
select,
textarea,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 6px;
  font: inherit;
  font-size: 15px;
}
input,
select,
textarea {
  width: 100%;
  background: var(--background);
  color: var(--text);
  font-weight: 400;
}
button {
  padding: 0 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
  white-space: nowrap;
}
button.secondary {
  background: var(--surface);
  color: var(--text);
}
button:hover {
  opacity: 0.85;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  color: var(--muted);
  font-size: 12px;
  text-align: left;
  text-transform: uppercase;
}
th,
td {
  padding: 10px 12px 10px 0;
}
td {
  border-top: 1px solid var(--border);
}
td form {
  flex-wrap: nowrap;
  justify-content: end;
}
.hint {
  color: var(--muted);
  font-size: 13px;
}
.figure {
  font-size: 28px;
  font-weight: 700;
}
.badge,
.banner {
  background: color-mix(in srgb, currentColor 12%, transparent);
}
.badge {
  justify-self: start;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.banner {
  padding: 12px 16px;
  border-radius: 8px;
  overflow-wrap: anywhere;
}
.positive {
  color: light-dark(#116b3b, #5bd394);
}
.negative {
  color: light-dark(#b3261e, #ff8a80);
}
.warning {
  color: light-dark(#865300, #f0bc5e);
}
.info {
  color: light-dark(#1b5fa0, #7db8f2);
}
