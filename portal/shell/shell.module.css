.workspace,
.main {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  outline: none;
}

.pane,
.listPane,
.panel,
.dialog {
  display: flex;
  flex-direction: column;
  min-width: 0;
  outline: none;
  background: var(--background);
}

.pane {
  flex: 1;
  min-height: 0;
}

.listPane {
  flex: none;
  border-right: 1px solid var(--divider);
}

.panel {
  flex: none;
  width: clamp(400px, 26vw, 520px);
  border-left: 1px solid var(--divider);
}

.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: rgb(0 0 0 / 50%);
}

.dialog {
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.skipLink {
  position: absolute;
  top: 12px;
  left: 12px;
  z-index: 1;
  padding: 14px 20px;
  border-radius: 12px;
  outline-offset: 2px;
  background: var(--accent);
  color: var(--onAccent);
  text-decoration: none;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

@media (min-width: 768px) {
  .dialog {
    width: 560px;
    height: min(100% - 48px, 940px);
    border-radius: 16px;
    /* A translucent edge, because Alarm is dark in the light theme too. */
    box-shadow:
      0 0 0 1px rgb(255 255 255 / 16%),
      0 24px 64px rgb(0 0 0 / 30%);
  }

  .dialog[data-size='small'] {
    width: 480px;
    height: min(100% - 48px, 520px);
  }

  .dialog[data-size='medium'] {
    width: 480px;
    height: min(100% - 48px, 720px);
  }
}
