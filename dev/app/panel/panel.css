.panel-toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 24px);
  width: 48px;
  padding: 1px 0 2px;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #374151;
  color: #fff;
  font: 600 10px system-ui;
  cursor: pointer;
}

.panel {
  --border: 1px solid light-dark(#d1d5db, #374151);
  --muted: light-dark(#4b5563, #9ca3af);
  position: fixed;
  inset: 0;
  z-index: 10000;
  box-sizing: border-box;
  padding: 12px;
  overflow-y: auto;
  background: light-dark(#dde2ea, #05070a);
  color: light-dark(#111827, #e5e7eb);
  font:
    13px/1.5 system-ui,
    NotoSansJP_400Regular;
}

@media (min-width: 820px) {
  :root {
    --panel-space: 412px;
  }

  .panel {
    inset: 0 auto 0 calc(var(--phone-left) + var(--phone-width) + 28px);
    width: 384px;
    padding: 16px 0;
  }
}

.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 15px;
}
.panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 8px 0 0;
  padding: 10px 12px;
  border: var(--border);
  border-radius: 8px;
  background: light-dark(#fff, #161b22);
}
.panel legend {
  float: left;
  padding: 0;
  font-weight: 600;
}
.panel :is(p, dl, dd, pre) {
  margin: 0;
}
.panel :is(p, dd, label, small, output) {
  color: var(--muted);
  font-size: 12px;
}
.panel :is(.row, dl > div) {
  display: flex;
  gap: 6px;
}
.panel .row > * {
  flex: 1 1 auto;
  min-width: 0;
}
.panel .row > label {
  display: grid;
  flex-basis: 0;
}
.panel dt {
  flex: 0 0 104px;
}
.panel code {
  color: light-dark(#1d4ed8, #93c5fd);
  font-size: 12px;
  user-select: all;
}
.panel :is(button, input, select) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 4px 6px;
  border: var(--border);
  border-radius: 6px;
  background: light-dark(#f9fafb, #1f2937);
  color: light-dark(#111827, #e5e7eb);
  font: inherit;
  font-size: 12px;
}
.panel :is(button, summary) {
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
}
.panel button.primary {
  border-color: #2563eb;
  background: #2563eb;
  color: #fff;
  font-weight: 600;
}
.panel pre {
  padding: 4px 0 0 14px;
  font: inherit;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.panel output.failure {
  color: light-dark(#b91c1c, #fca5a5);
}
