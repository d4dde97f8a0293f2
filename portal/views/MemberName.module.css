.text {
  display: grid;
  gap: 2px;
  padding-block: 2px;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 4px;
}

.details:empty {
  display: none;
}

.text small {
  color: var(--textSecondary);
  font-family: Montserrat_500Medium, sans-serif;
  font-size: 12px;
}

.text small:has(+ small)::after {
  content: ' ·';
}

.text [data-tone='danger'] {
  color: var(--danger);
}
