@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.ttf');
}

/* The app's design tokens. */
:root {
  --page: #ffffff;
  --surface: #ffffff;
  --input-border: #8a93a1;
  --text: #1b1b33;
  --text-secondary: #5b6472;
  --primary: #2563eb;
  --on-primary: #ffffff;
  --danger: #b91c1c;
  --danger-subtle: #fdecec;
  --warning: #92400e;
  --warning-subtle: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #151718;
    --surface: #202427;
    --text: #ecedee;
    --text-secondary: #a3aab1;
    --primary: #7aa7ff;
    --on-primary: #0b1633;
    --danger: #fca5a5;
    --danger-subtle: #42201f;
    --warning: #fcd34d;
    --warning-subtle: #3d3012;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 440px;
  margin-inline: auto;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
}
main {
  position: relative;
  margin-top: -48px;
  padding: 0 24px 32px;
  text-wrap: pretty;
}

.plan {
  display: block;
  width: 100%;
  height: clamp(72px, 100vh - 540px, 190px);
  mask-image: linear-gradient(#000 60%, transparent);
}
.furniture {
  fill: none;
  stroke: var(--input-border);
  opacity: 0.6;
}
.walls {
  stroke: var(--text);
  stroke-width: 3.5;
}
.pin path {
  stroke: #ffffff;
  stroke-width: 2;
}
.pin text {
  fill: #ffffff;
  font-size: 14px;
  font-weight: 700;
  text-anchor: middle;
}
.pin.high {
  fill: #dc2626;
}
.pin.medium {
  fill: #f59e0b;
}
.pin.medium text {
  fill: #1b1b33;
}
.pin.low {
  fill: #0a7ea4;
}

.logo {
  display: block;
  margin-bottom: 16px;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
.introduction {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 1.0625rem;
}
.hint {
  margin-top: 16px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

form {
  margin-top: 24px;
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.9375rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  font: inherit;
}
input {
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

button {
  margin-top: 24px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.0625rem;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.alert {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.9375rem;
}
.alert.danger {
  background: var(--danger-subtle);
  color: var(--danger);
}
.alert.warning {
  background: var(--warning-subtle);
  color: var(--warning);
}
.alert svg {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
}
