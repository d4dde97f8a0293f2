.board {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 460px;
  gap: 28px;
  min-height: 0;
  padding: 24px 24px 24px 32px;
}

.column {
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.board h1 {
  flex: none;
  font-size: 26px;
}

.board h2 {
  color: var(--textSecondary);
  font-size: 16px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.clock {
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 136px;
  letter-spacing: -0.03em;
  line-height: 1.05;
}

.date {
  color: var(--textSecondary);
  font-size: 26px;
}

.events {
  display: grid;
  gap: 10px;
  margin-top: auto;
}

.event {
  display: grid;
  padding-left: 12px;
  border-left: 3px solid var(--accent);
}

.event time {
  color: var(--accent);
  font-size: 16px;
}

.board h1,
.crew li span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.event strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.muted {
  color: var(--textSecondary);
}

.noAlarm {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 12px;
  padding: 10px 20px;
  border-radius: 12px;
  background: var(--successBackground);
  color: var(--success);
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 22px;
}

.crew {
  flex: 1;
  min-height: 0;
  padding: 16px 20px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.counts {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 10px;
  padding-bottom: 6px;
  border-bottom: 1px solid var(--raised);
}

.crewCount {
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 64px;
}

.crewCount small {
  color: var(--textSecondary);
  font-size: 28px;
}

.roleCount {
  display: flex;
  align-items: center;
  gap: 8px;
}

.roleCount strong {
  min-width: 32px;
  margin-left: auto;
  font-size: 24px;
  text-align: right;
}

.roleCount[data-missing='true'] {
  color: var(--warning);
}

.crew ul {
  columns: 2;
  font-size: 19px;
  line-height: 29px;
}

.crew li {
  display: flex;
  align-items: center;
  gap: 6px;
}
