/* Sizes in this directory are doubled on a Full HD screen. No text is smaller than 16px. */
.canvas {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  transform-origin: 0 0;
  font-size: 20px;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
  cursor: none;
}

.canvas :is(h1, h2, p, ul) {
  margin-block: 0;
}

.canvas ul {
  padding: 0;
  list-style: none;
}

.canvas :is(h1, h2, strong) {
  font-family: Montserrat_700Bold, sans-serif;
}

.disconnected {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 24px;
  background: var(--warning);
  color: var(--background);
  font-size: 16px;
}

.disconnected strong {
  font-size: 22px;
}
