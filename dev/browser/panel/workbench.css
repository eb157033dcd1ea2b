.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  height: 100vh;
  background: #e5e9df;
  --frame-height: min(844px, 100vh - 40px);
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--frame-height);
  overflow: hidden;
  border: 9px solid #1c2419;
  border-radius: 52px;
  background: #fff;
  box-shadow: 0 18px 48px rgb(28 36 25 / 25%);
}

.phone-frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone-frame::before,
.phone-frame::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  background: #1c2419;
  pointer-events: none;
}

.phone-frame::before {
  top: 10px;
  width: 108px;
  height: 28px;
}

.phone-frame::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  box-sizing: border-box;
  overflow-y: auto;
  color: #1c2419;
  font:
    14px/1.35 Kanit-Regular,
    sans-serif;
}

.workbench .panel {
  width: 360px;
  height: var(--frame-height);
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel h1 {
  font:
    28px Kanit-Bold,
    sans-serif;
}

.panel h2 {
  margin-bottom: 6px;
  font:
    16px Kanit-Bold,
    sans-serif;
}

.panel strong {
  display: block;
  font:
    14px Kanit-Medium,
    sans-serif;
}

.panel :is(p, span) {
  color: #50574d;
}

.panel span {
  font-size: 12px;
}

.demo-people {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.demo-people button,
.connection-switch,
.mail-list details {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  text-align: left;
}

.demo-people button:hover {
  background: #e6f3dd;
  outline: 1px solid #7bc158;
  outline-offset: -1px;
}

.panel :is(button, label, summary) {
  cursor: pointer;
}

.demo-people [data-color='blue'] {
  color: #204b9b;
}

.demo-people [data-color='maroon'] {
  color: #8c2f39;
}

.demo-people [data-color='orange'] {
  color: #b4490f;
}

.demo-people [data-color='teal'] {
  color: #17696b;
}

.demo-people [data-color='purple'] {
  color: #6a3f9e;
}

.connection-switch,
.mail-list summary {
  display: flex;
  align-items: center;
  gap: 8px;
}

.connection-switch input {
  width: 18px;
  height: 18px;
  accent-color: #2f6b1c;
}

.mail-list details {
  margin-bottom: 6px;
  overflow-wrap: anywhere;
}

.mail-list details p {
  margin-top: 8px;
  white-space: pre-wrap;
}

.mail-list code {
  flex: none;
  margin-left: auto;
  padding: 2px 8px;
  background: #feff9c;
  font:
    18px Kanit-Medium,
    monospace;
  user-select: all;
}

.mail-list code:empty {
  display: none;
}

.folded-panel > summary {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 200001;
  padding: 10px 0;
  border-radius: 6px 0 0 6px;
  background: #1c2419;
  color: #fff;
  font:
    11px/15px Kanit-Medium,
    sans-serif;
  list-style: none;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.folded-panel .panel {
  position: fixed;
  inset: 0;
  z-index: 200000;
  padding: 20px;
  background: #e5e9df;
}
