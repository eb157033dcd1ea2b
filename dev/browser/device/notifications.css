.device-notifications {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 100000;
  display: grid;
  gap: 6px;
  max-width: 414px;
  margin: 0 auto;
}

.device-notifications button {
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f4;
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  color: #111;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.device-notifications strong {
  display: block;
}
