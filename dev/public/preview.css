:root {
  color-scheme: light dark;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#dbe2ec, #050912);
  color: light-dark(#111827, #f1f5f9);
}
/* Inter stands in for the phone's system font. */
body * {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
}
/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
#root {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
.building {
  margin: auto;
}
#panel {
  display: none;
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100% - 24px);
  padding: 24px;
  border-radius: 16px;
  background: light-dark(#f8fafc, #0b1220);
  overflow-y: auto;
  font-size: 14px;
  line-height: 1.5;
}
#panel h2:first-child {
  margin-top: 0;
}
#panel h2 {
  margin: 24px 0 8px;
  color: light-dark(#4b5563, #a3b1c6);
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
#panel p,
#panel label {
  display: block;
  margin: 0 0 8px;
}
#panel strong {
  display: block;
  user-select: all;
}
#panel button {
  margin-right: 6px;
  padding: 7px 12px;
  border: 1px solid light-dark(#cbd5e1, #2a3750);
  border-radius: 8px;
  background: light-dark(#ffffff, #151e30);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
#panel .code {
  font-size: 28px;
  letter-spacing: 0.1em;
}
@media (min-width: 780px) {
  #root {
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid light-dark(#111827, #2a3750);
    border-radius: 32px;
  }
  #panel {
    display: block;
  }
}
