/* The element covers the window, so that a toast inside it is placed as on the page. */
.dialog[open] {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px;
  border: none;
  background: rgb(0 0 0 / 50%);
}

.card {
  display: flex;
  flex-direction: column;
  width: 480px;
  max-width: 100%;
  max-height: min(100%, 860px);
  border: 1px solid var(--divider);
  border-radius: 16px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 30%);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 12px 4px 24px;
}

.content {
  padding: 4px 24px 24px;
  overflow-y: auto;
}
