.text {
  display: grid;
  gap: 2px;
  padding-block: 2px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 4px;
}

.badges:empty {
  display: none;
}

.text small {
  color: var(--textSecondary);
  font-family: Montserrat_500Medium, sans-serif;
  font-size: 12px;
}

.text [data-tone='danger'] {
  color: var(--danger);
}
