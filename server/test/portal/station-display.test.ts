import { describe, expect, it } from 'vitest';
import { createDispatchFixture, FIRE, HOME } from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';
import { TestSocket } from '../support/test-socket.ts';

const logLines: string[] = [];
const server = useTestServer(() => ({
  environment: { LOG_LEVEL: 'debug' },
  dependencies: { logDestination: { write: (line) => void logLines.push(line) } },
}));

async function createDisplayFixture() {
  const fixture = await createDispatchFixture(server);
  const brigadePath = `/brigades/${fixture.brigade.id}`;
  const callAsCommander = (method, path: string, body?: object) =>
    server.request(fixture.commander, method, brigadePath + path, body);
  const link = (await callAsCommander('POST', '/display-links', { name: 'TV' })).json();
  const openDisplay = () => TestSocket.openDisplay(server.url, link.key);
  async function connectDisplay() {
    const display = await openDisplay();
    await display.waitForMessage('alarms');
    return display;
  }
  return { ...fixture, brigadePath, callAsCommander, link, openDisplay, connectDisplay };
}

describe('a display link', () => {
  it('carries its key in the fragment', async () => {
    const { link } = await createDisplayFixture();
    expect(new URL(link.url)).toMatchObject({ pathname: '/app/display', hash: `#${link.key}` });
  });

  it('stays out of the log', async () => {
    const { link, connectDisplay } = await createDisplayFixture();
    await connectDisplay();
    expect(logLines.join()).toContain('/ws/display');
    expect(logLines.join()).not.toContain(link.key);
  });

  it('does not raise alarms', async () => {
    const { link } = await createDisplayFixture();
    const response = await server.request({ token: link.key }, 'POST', '/intake/alarms', FIRE);
    expect(response.statusCode).toBe(401);
  });

  it('closes its socket on any message but a ping', async () => {
    const display = await (await createDisplayFixture()).connectDisplay();
    display.send({ type: 'response', choice: '5' });
    expect(await display.closeCode).toBe(4401);
  });

  it('disconnects its display when revoked', async () => {
    const { link, callAsCommander, connectDisplay } = await createDisplayFixture();
    const display = await connectDisplay();
    await callAsCommander('DELETE', `/display-links/${link.id}`);
    expect(await display.closeCode).toBe(4401);
  });

  it('is refused after it was revoked', async () => {
    const { link, callAsCommander, openDisplay } = await createDisplayFixture();
    await callAsCommander('DELETE', `/display-links/${link.id}`);
    const display = await openDisplay();
    expect(await display.closeCode).toBe(4401);
    expect(display.messages).toEqual([]);
  });

  it('disconnects its display when its creator leaves the brigade', async () => {
    const { commander, removeMember, connectDisplay } = await createDisplayFixture();
    const display = await connectDisplay();
    await removeMember(commander);
    expect(await display.closeCode).toBe(4403);
  });
});

describe('the overview', () => {
  it('leaves out unavailable members', async () => {
    const { member, brigadePath, openDisplay } = await createDisplayFixture();
    const unavailableUntil = new Date(server.clock.now().getTime() + 3_600_000);
    await server.request(member, 'PUT', `${brigadePath}/availability`, { unavailableUntil });
    const { overview } = await (await openDisplay()).waitForMessage('overview');
    expect(overview.availableCrew).toHaveLength(overview.memberCount - 1);
  });

  it('lists future events, the nearest first', async () => {
    const { callAsCommander, openDisplay } = await createDisplayFixture();
    const hoursByTitle = { Zawody: 48, Zebranie: 1, Ćwiczenia: 24 };
    for (const [title, hours] of Object.entries(hoursByTitle)) {
      const eventAt = new Date(server.clock.now().getTime() + hours * 3_600_000);
      await callAsCommander('POST', '/board-items', { title, body: '', eventAt });
    }
    server.clock.advanceMinutes(120);
    const { overview } = await (await openDisplay()).waitForMessage('overview');
    expect(overview.events.map(({ title }) => title)).toEqual(['Ćwiczenia', 'Zawody']);
  });
});

describe('an alarm', () => {
  it('arrives although there is no routing graph', async () => {
    const { startAlarm, connectDisplay } = await createDisplayFixture();
    const display = await connectDisplay();
    await startAlarm();
    const { alarms } = await display.waitForMessage(
      'alarms',
      ({ alarms }) => !!alarms[0]?.approach,
    );
    expect(alarms).toMatchObject([{ ...FIRE, approach: { route: null, hydrants: [] } }]);
  });

  it("has neither its description nor a responder's position or id", async () => {
    const { member, startAlarm, connectDisplay } = await createDisplayFixture();
    const alarm = await startAlarm({ ...FIRE, description: 'Zgłasza 600 100 200' });
    await alarm.respond(member, '5');
    await alarm.sendPosition(member, HOME);
    const display = await connectDisplay();
    const [{ alarms }] = display.listMessages('alarms');
    expect(alarms[0].responders).toMatchObject([{ displayName: member.displayName }]);
    for (const privateText of ['600 100 200', String(HOME.lat), member.id, member.email]) {
      expect(JSON.stringify({ ...alarms[0], createdAt: null })).not.toContain(privateText);
    }
  });

  it('says which responders could command', async () => {
    const { commander, startAlarm, connectDisplay } = await createDisplayFixture();
    const alarm = await startAlarm();
    await alarm.respond(commander, '5');
    const display = await connectDisplay();
    const [{ alarms }] = display.listMessages('alarms');
    expect(alarms[0].responders).toMatchObject([
      { isQualifiedCommander: true, isQualifiedDriver: false, role: null },
    ]);
  });

  it('disappears when it is closed', async () => {
    const { startAlarm, connectDisplay } = await createDisplayFixture();
    const alarm = await startAlarm();
    const display = await connectDisplay();
    await alarm.close();
    await display.waitForMessage('alarms', ({ alarms }) => alarms.length === 0);
  });
});
