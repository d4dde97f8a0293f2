.scroller {
  position: relative;
  flex: 1 1 0;
  overflow: auto;
  scroll-padding-block: 64px;
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  height: 52px;
  padding: 4px 12px;
  border-bottom: 1px solid var(--divider);
  background: var(--background);
  text-align: left;
}

.table .compact {
  padding-inline: 2px;
  font-size: 12px;
  text-align: center;
}

.table thead th {
  position: sticky;
  top: 0;
  z-index: 2;
  height: 44px;
  border-color: var(--border);
  color: var(--textSecondary);
  font-family: Montserrat_600SemiBold, sans-serif;
  font-size: 12px;
}

.table thead .compact {
  padding-inline: 4px;
  background:
    linear-gradient(var(--divider) 0 0) left / 1px 60% no-repeat,
    var(--background);
  font-size: 11px;
}

.table tfoot :is(th, td) {
  position: sticky;
  bottom: 0;
  z-index: 2;
  height: 44px;
  border-top: 1px solid var(--border);
  border-bottom: none;
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 14px;
}

.table tbody th {
  position: sticky;
  left: 0;
  z-index: 1;
}

.table tbody th:has(+ .compact) {
  width: 240px;
  padding-right: 0;
}

.table tbody tr {
  cursor: pointer;
}

.table tbody tr:hover > * {
  background: var(--accentTint);
}

.table tbody tr[aria-current='true'] > * {
  background: var(--accentBackground);
}

.table button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 40px;
  padding: 0;
  border: none;
  border-radius: 6px;
  outline-offset: 2px;
  background: none;
  color: inherit;
  font: inherit;
  font-family: Montserrat_600SemiBold, sans-serif;
  text-align: left;
  cursor: pointer;
}
