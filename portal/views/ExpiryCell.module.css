.cell {
  display: inline-grid;
  justify-items: center;
  padding: 3px 4px;
  border-radius: 6px;
  vertical-align: middle;
  white-space: nowrap;
}

.cell small {
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 0.85em;
}

.cell[data-tone='warning'] {
  background: var(--warningBackground);
  color: var(--warning);
}

.cell[data-tone='danger'] {
  background: var(--dangerBackground);
  color: var(--danger);
}

.none {
  color: var(--textSecondary);
}
