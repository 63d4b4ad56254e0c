@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url("fonts/Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url("fonts/Inter-SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f3f5f5, #0e1514);
  --surface: light-dark(#ffffff, #192221);
  --text: light-dark(#12211f, #e7eeed);
  --muted: light-dark(#566664, #9aaba8);
  --primary: light-dark(#0a6a62, #4cc9ba);
  --on-primary: light-dark(#ffffff, #04211e);
  --positive: light-dark(#116b3b, #5bd394);
  --negative: light-dark(#b3261e, #ff8a80);
  --warning: light-dark(#865300, #f0bc5e);
  --info: light-dark(#1b5fa0, #7db8f2);
  --border: light-dark(#00000014, #ffffff1a);
  --control-border: light-dark(#00000040, #ffffff40);
  --fill: light-dark(#0000000d, #ffffff12);
  --brand: #073b37;
  --brand-accent: #e3b85c;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
h2 {
  font-size: 17px;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
td,
dd,
.amount {
  font-variant-numeric: tabular-nums;
}
.muted {
  color: var(--muted);
}
.positive {
  color: var(--positive);
}
.negative {
  color: var(--negative);
}
.warning {
  color: var(--warning);
}
.info {
  color: var(--info);
}

.console {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  background: linear-gradient(to right, var(--brand) 232px, var(--background) 232px);
}
.console main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1320px;
  padding: 32px;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  overflow-y: auto;
  padding: 28px 16px 16px;
  background: var(--brand);
  color: #fff;
}
.sidebar,
.gate > header,
.gate > footer {
  --primary: var(--brand-accent);
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 9px 12px;
  border-radius: 6px;
  color: #ffffffd0;
  text-decoration: none;
}
.sidebar nav a:hover,
.sidebar nav a[aria-current] {
  background: #ffffff1a;
  color: #fff;
}
.sidebar nav a[aria-current] {
  color: var(--brand-accent);
}
.count {
  position: relative;
  min-width: 22px;
  padding: 2px 7px;
  border-radius: 99px;
  background: var(--brand-accent);
  color: var(--brand);
  font-size: 12px;
  text-align: center;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.sidebar footer {
  display: grid;
  justify-items: start;
  margin-top: auto;
  padding: 16px 12px 0;
  border-top: 1px solid #ffffff26;
}
.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  color: #fff;
  font-size: 20px;
  font-weight: 700;
  line-height: 1.2;
  text-decoration: none;
}
.sidebar footer small,
.brand small {
  display: block;
  color: #ffffffc0;
  font-size: 12px;
  font-weight: 400;
}
.gate {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 24px;
  padding: 20px;
  background: var(--brand);
}
.gate > header,
.gate > footer {
  justify-self: center;
}
.gate h1 {
  font-size: 22px;
}
.gate .card {
  padding: 28px;
}
.page-header,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-header {
  margin-bottom: 8px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.stack,
.card,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
}
.card > .button {
  justify-self: start;
}
.gate .card > .button {
  justify-self: stretch;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.row > .field {
  flex: 1 1 140px;
}
.inline {
  grid-template-columns: auto;
  justify-items: end;
}

@media (max-width: 800px) {
  .console {
    grid-template: auto 1fr / minmax(0, 1fr);
    background: var(--background);
  }
  .console main {
    padding: 20px;
  }
  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    padding: 16px 8px 8px;
  }
  .sidebar :is(nav, footer) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 12px;
  }
  .sidebar footer {
    padding-top: 8px;
  }
}
