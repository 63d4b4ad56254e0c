@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url("Inter-Regular.ttf");
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url("Inter-SemiBold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  height: 100dvh;
  overflow: hidden;
  background: #073b37;
  color: #fff;
  font:
    16px/1.45 Inter,
    system-ui,
    sans-serif;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid #e3b85c;
  outline-offset: 2px;
}

#remote {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  background: #0e1514;
  object-fit: cover;
  visibility: hidden;
}
/* The agent must see the whole frame to read a card held up to the camera. */
[data-role="agent"] #remote {
  object-fit: contain;
}
[data-state="connected"] #remote {
  visibility: visible;
}
#local {
  position: fixed;
  top: max(16px, env(safe-area-inset-top));
  right: 16px;
  z-index: 1;
  width: 96px;
  height: 128px;
  border: 1px solid #ffffff40;
  border-radius: 8px;
  object-fit: cover;
}
#local:not(.rear) {
  transform: scaleX(-1);
}

header,
main,
footer {
  position: relative;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: max(20px, env(safe-area-inset-top)) 120px 32px 20px;
}
h1 {
  font-size: 17px;
}
header p {
  padding: 2px 10px;
  border-radius: 99px;
  background: #116b3b;
  font-size: 12px;
  font-weight: 600;
}
[data-state="connected"] header {
  background: linear-gradient(#000000b0, transparent);
}
main {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 20px;
  padding: 0 28px 40px;
  overflow-y: auto;
  text-align: center;
}
[data-state="connected"] main {
  visibility: hidden;
}
.mark {
  width: 56px;
  fill: #e3b85c;
}
section {
  display: grid;
  gap: 8px;
  max-width: 340px;
}
h2 {
  font-size: 22px;
  line-height: 1.25;
}
section p {
  color: #ffffffc8;
}
.start {
  min-height: 48px;
  margin-top: 16px;
  border-radius: 6px;
  background: #e3b85c;
  color: #073b37;
  font-weight: 600;
}
/* Rejoin is styled as secondary, because the expected action is to close the page. */
[data-for="ended"] .start {
  background: #ffffff2e;
  color: #fff;
}

footer {
  display: flex;
  justify-content: center;
  padding: 32px 8px max(20px, env(safe-area-inset-bottom));
}
[data-state="connected"] footer {
  background: linear-gradient(transparent, #000000d0);
}
footer button {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 6px;
  width: 104px;
  padding: 0;
  font-size: 13px;
  font-weight: 500;
}
footer svg {
  width: 56px;
  height: 56px;
  padding: 15px;
  border-radius: 50%;
  background: #ffffff2e;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
[aria-pressed="true"] svg {
  background: #fff;
  color: #073b37;
}
#local[hidden] ~ footer,
[aria-pressed="false"] .when-pressed {
  display: none;
}
#hang-up svg {
  background: #b3261e;
}

@media (prefers-reduced-motion: no-preference) {
  :is([data-state="starting"], [data-state="waiting"], [data-state="connecting"]) .mark {
    animation: rotate 8s linear infinite;
  }
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
