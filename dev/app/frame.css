:root {
  color-scheme: light dark;
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --phone-top: calc(50vh - var(--phone-height) / 2);
  /* --panel-space is the width of the panel to the right of the phone, gap included. */
  --phone-left: calc(50vw - (var(--phone-width) + var(--panel-space, 0px)) / 2);
}

body {
  background: light-dark(#f3f4f6, #0d1117);
  /* No line starts with a small kana or a long-vowel mark. */
  line-break: strict;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

@media (min-width: 820px) {
  body {
    background: light-dark(#dde2ea, #05070a);
  }

  /* react-native-web appends each Modal to the body. The transform confines it to the phone. */
  .phone,
  body > div:not([id]):not(:empty) {
    position: fixed;
    top: var(--phone-top);
    left: var(--phone-left);
    width: var(--phone-width);
    height: var(--phone-height);
    overflow: hidden;
    border-radius: 24px;
    transform: translateZ(0);
  }

  .phone {
    background: light-dark(#f3f4f6, #0d1117);
    box-shadow:
      0 0 0 8px light-dark(#111827, #2b3442),
      0 24px 48px rgb(0 0 0 / 30%);
  }
}

/* A phone draws no focus ring around an input, and its switch keeps the thumb colour when on. */
.phone :is(input, textarea),
[aria-modal] :is(input, textarea) {
  outline: none;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: #ffffff !important;
}

.date-time-input {
  padding: 12px;
  border: 1px solid #868f9e;
  border-radius: 8px;
  background: transparent;
  font: 16px NotoSansJP_400Regular;
}

.date-time-input:invalid {
  border-color: #dc2626;
}

/*
 * On a phone a covered screen keeps its size. The web stack sets `display: none`, under which
 * FlashList measures its rows as 0 px high and can then render none of them.
 */
.phone [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
