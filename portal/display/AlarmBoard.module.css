.banner {
  display: flex;
  align-items: center;
  gap: 24px;
  padding: 12px 24px 14px;
}

.headline {
  flex: 1;
  min-width: 0;
}

.caption {
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 16px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.headline h1,
.address {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.headline h1 {
  font-size: 44px;
  line-height: 1.2;
}

.address {
  font-family: Montserrat_600SemiBold, sans-serif;
  font-size: 34px;
}

.headline [data-long='true'] {
  font-size: 25px;
}

.headline h1[data-long='true'] + .address {
  margin-top: 6px;
  padding-top: 4px;
  border-top: 1px solid rgb(255 255 255 / 45%);
}

.timer {
  display: grid;
  font-size: 18px;
  text-align: right;
}

.timer strong {
  font-size: 48px;
  line-height: 1.1;
}

.body {
  display: flex;
  flex: 1;
  min-height: 0;
}

.maps {
  position: relative;
  display: flex;
  flex: 1;
  gap: 4px;
}

.closeUp {
  display: flex;
  width: 45%;
}

.facts {
  position: absolute;
  top: 10px;
  right: 10px;
  left: 10px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
}

.fact {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 5px 12px;
  border-radius: 10px;
  background: var(--background);
}

.fact[data-warning='true'] {
  color: var(--warning);
}

.responders {
  display: flex;
  flex-direction: column;
  width: 410px;
  padding: 12px 24px 4px 20px;
}

.responders header {
  display: flex;
  justify-content: space-between;
  padding-bottom: 4px;
  color: var(--textSecondary);
  font-size: 16px;
}

.responders h2 {
  font-size: inherit;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

/* The lines shrink when the disconnection banner takes some of the height. */
.responders ul {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
}

.responders li {
  display: flex;
  flex: 0 1 42px;
  align-items: center;
  gap: 8px;
  border-top: 1px solid var(--divider);
  font-size: 22px;
  white-space: nowrap;
}

.name {
  overflow: hidden;
  text-overflow: ellipsis;
}

.responders li strong {
  margin-left: auto;
}

.responders [data-arrived='true'] strong {
  color: var(--success);
}

.responders [data-uncertain='true'] strong {
  color: var(--warning);
}

.muted {
  color: var(--textSecondary);
}

.readiness {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 10px 24px;
  font-size: 28px;
}

.readiness :last-child {
  white-space: nowrap;
}
