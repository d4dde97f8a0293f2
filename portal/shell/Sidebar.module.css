.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  width: 232px;
  padding: 12px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
  background: color-mix(in srgb, var(--surface) 45%, var(--background));
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 8px 20px;
  font-family: Montserrat_700Bold, sans-serif;
  font-size: 22px;
}

.brand img {
  border-radius: 8px;
}

.link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 10px;
  outline-offset: 2px;
  color: var(--text);
  font-family: Montserrat_600SemiBold, sans-serif;
  font-size: 15px;
  text-decoration: none;
}

.link:hover {
  background: var(--surface);
}

.link[aria-current='page'] {
  background: var(--accentBackground);
  color: var(--accent);
}

.alarmLink,
.signInLink,
.accountLink {
  composes: link;
}

.sidebar .alarmLink {
  margin-bottom: 14px;
  background: var(--alarm);
  color: var(--onFill);
}

/* The red bar of an active alarm is beside it, and must not be mistaken for this link. */
.tonalAlarmLink {
  composes: alarmLink;
}

.sidebar .tonalAlarmLink {
  background: var(--dangerBackground);
  color: var(--danger);
}

.sidebar .signInLink {
  margin-top: auto;
  background: var(--accent);
  color: var(--onAccent);
}

.alarmLink:hover,
.signInLink:hover {
  filter: brightness(0.92);
}

.accountLink {
  gap: 10px;
  margin-top: auto;
  padding: 8px;
}

.account {
  display: grid;
  font-size: 14px;
}

.account > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.account small {
  color: var(--textSecondary);
  font-family: Montserrat_500Medium, sans-serif;
  font-size: 12px;
}

.badge {
  margin-left: auto;
}

/* A rail of icons. */
@media (max-width: 1199px) {
  .sidebar {
    width: 92px;
    padding-inline: 6px;
  }

  .brand {
    justify-content: center;
  }

  .brand span,
  .account {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
  }

  .link {
    flex-direction: column;
    justify-content: center;
    gap: 4px;
    min-height: 60px;
    padding: 6px 0;
    font-size: 11px;
    text-align: center;
  }

  .badge {
    position: absolute;
    top: 2px;
    right: 8px;
  }
}
