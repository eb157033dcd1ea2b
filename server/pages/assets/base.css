@font-face {
  font-family: Kanit;
  font-weight: 400;
  font-display: swap;
  src: url('Kanit-Regular.ttf');
}
@font-face {
  font-family: Kanit;
  font-weight: 500;
  font-display: swap;
  src: url('Kanit-Medium.ttf');
}
@font-face {
  font-family: Kanit;
  font-weight: 700;
  font-display: swap;
  src: url('Kanit-Bold.ttf');
}
@font-face {
  font-family: 'Patrick Hand';
  font-display: swap;
  src: url('PatrickHand-Regular.ttf');
}

:root {
  --grass: #7bc158;
  --deep-green: #2f6b1c;
  --welcome: #d5e2ab;
  --ink: #1c2419;
  --muted: #5f665c;
  --card: #f5f5f5;
  --divider: #e6e6e6;
  --rule: #c8c8c8;
  --note: #feff9c;
  --urgent: #fdf0ec;
  --red: #c62f28;
  --shadow: 0 2px 8px rgb(28 36 25 / 18%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  color: var(--ink);
  background: #fff;
  font:
    1rem/1.5 Kanit,
    sans-serif;
  overflow-wrap: anywhere;
}

.column {
  width: 100%;
  max-width: 46rem;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 16px 24px;
  background: var(--welcome);
}

main {
  flex: 1;
  padding-block: 24px 40px;
}

footer.column {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  padding-block: 8px 16px;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}

footer a {
  padding-block: 12px;
}

h1 {
  font-size: min(2rem, 12vw);
  line-height: 1.15;
}

h2 {
  margin-block: 28px 8px;
  font-size: 1.125rem;
}

a {
  color: var(--deep-green);
  font-weight: 500;
}

p + p,
li + li {
  margin-top: 8px;
}

ul {
  padding-left: 1.25rem;
}

:focus-visible {
  outline: 3px solid var(--deep-green);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  font-weight: 700;
  text-transform: uppercase;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}

.user-text {
  white-space: pre-line;
}

.note {
  width: fit-content;
  max-width: 28rem;
  margin: 8px 4px 24px;
  padding: 16px 20px;
  background: var(--note);
  box-shadow: var(--shadow);
  font:
    1.25rem/1.3 'Patrick Hand',
    cursive;
  rotate: -2deg;
}

form {
  display: grid;
  gap: 8px;
  max-width: 26rem;
  margin-block: 24px 8px;
}

label {
  font-size: 0.875rem;
  font-weight: 500;
}

input {
  width: 100%;
  min-height: 48px;
  padding-inline: 12px;
  border: 1px solid var(--muted);
  border-radius: 4px;
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--red);
}

.warning {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--urgent);
  font-weight: 500;
}

.error {
  color: var(--red);
  font-size: 0.875rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 8px;
  color: var(--ink);
  background: var(--grass);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.secondary {
  border: 1px solid var(--rule);
  background: #fff;
}

.button.destructive {
  color: #fff;
  background: var(--red);
}

.button.standalone {
  max-width: 26rem;
  margin-top: 16px;
}

form .button {
  margin-top: 8px;
}

@media print {
  body {
    display: block;
    min-height: 0;
    print-color-adjust: exact;
  }

  footer.column,
  .button {
    display: none;
  }
}
