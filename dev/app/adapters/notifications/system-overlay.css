.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  display: grid;
  gap: 6px;
}

.system-backdrop {
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}

.system-banner,
.system-dialog {
  display: grid;
  overflow: hidden;
  border-radius: 16px;
  background: light-dark(#fdfdfe, #2c333f);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color: light-dark(#111827, #f3f4f6);
  font: 14px/1.4 NotoSansJP_400Regular;
}
:is(.system-banner, .system-dialog) strong {
  font-family: NotoSansJP_600SemiBold;
  font-weight: normal;
}
:is(.system-banner, .system-dialog) button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-banner {
  grid-template-columns: 1fr 44px;
}
.system-banner > :first-child {
  display: grid;
  padding: 10px 0 12px 16px;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.system-dialog {
  grid-template-columns: 1fr 1fr;
  width: 270px;
}
.system-dialog strong {
  grid-column: 1 / -1;
  padding: 20px;
  border-bottom: 1px solid light-dark(#dfe3e8, #454e5e);
  text-align: center;
}
.system-dialog button {
  color: light-dark(#2563eb, #6ea8fe);
}
