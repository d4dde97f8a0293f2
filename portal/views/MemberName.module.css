.text {
  display: grid;
}

.text small {
  color: var(--textSecondary);
  font-family: Montserrat_500Medium, sans-serif;
  font-size: 12px;
}

.text [data-tone='danger'] {
  color: var(--danger);
}
