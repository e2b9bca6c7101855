.workbench {
  --line: light-dark(#d5dfdc, #313c3d);
  --quiet: light-dark(#5a6664, #b4c0be);
  --well: light-dark(#f5f8f7, #0f1415);
  color-scheme: light dark;
  flex: 1;
  min-height: 0;
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: light-dark(#e7efed, #090c0d);
  color: light-dark(#111827, #f4f7f6);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid light-dark(#111827, #313c3d);
  border-radius: 28px;
  box-shadow: 0 16px 48px #06302c33;
}

.panel {
  display: grid;
  gap: 12px;
  width: 400px;
  max-height: 100%;
  overflow-y: auto;
  overflow-wrap: anywhere;

  :is(h1, h2, p, pre) {
    margin: 0;
  }
  h1 {
    font: 22px Comfortaa-Bold;
  }
  h2 {
    font: 15px Comfortaa-Bold;
  }
  :is(p, small) {
    color: var(--quiet);
    font-size: 13px;
  }
  code {
    flex: none;
    user-select: all;
  }
  a {
    color: light-dark(#0b6e6b, #3ddbc9);
  }

  section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: light-dark(#fff, #1a2122);
  }

  .row {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
  }
  .row > small {
    text-align: right;
  }
  summary small {
    display: block;
  }
  .field {
    flex: 1;
  }

  :is(input, select, pre) {
    box-sizing: border-box;
    padding: 8px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--well);
    font: inherit;
  }
  pre {
    white-space: pre-wrap;
  }
  input {
    width: 100%;
  }
  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    accent-color: #0b6e6b;
  }
  input[type='number']:invalid {
    border-color: #c62828;
    outline-color: #c62828;
  }

  button {
    flex: none;
    padding: 10px 16px;
    border: 0;
    border-radius: 20px;
    background: #3ddbc9;
    color: #06302c;
    font: 14px Comfortaa-Bold;
    cursor: pointer;
  }
}
