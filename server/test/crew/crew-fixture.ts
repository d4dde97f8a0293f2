import type { InjectOptions } from 'fastify';
import { beforeEach } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import type { TestServer } from '../support/test-server.ts';

/** Noon in Warsaw. */
const NOW = '2030-06-01T10:00:00Z';

/** A brigade whose commander edits the records of `staff.member`. */
class CrewFixture {
  staff!: Awaited<ReturnType<typeof createStaffedBrigade>>;

  constructor(private readonly server: TestServer) {}

  get brigadePath() {
    return `/brigades/${this.staff.brigade.id}`;
  }

  get memberPath() {
    return `${this.brigadePath}/crew/${this.staff.member.membershipId}`;
  }

  /** Sends a request as the commander and returns the response body. */
  async send(method: InjectOptions['method'], url: string, body?: object) {
    const response = await this.server.request(this.staff.commander, method, url, body);
    return response.body ? response.json() : undefined;
  }

  addQualification(type: string, validUntil: string | null = null, documentId?: string) {
    return this.send('POST', `${this.memberPath}/qualifications`, { type, validUntil, documentId });
  }

  addMedicalCheck(validUntil: string, date = '2029-01-01') {
    return this.send('POST', `${this.memberPath}/medical-checks`, { date, validUntil });
  }

  async getMember(viewer: { token: string } = this.staff.commander) {
    return (await this.server.request(viewer, 'GET', this.memberPath)).json();
  }
}

/** Creates a new brigade before each test, and sets the clock to 1 June 2030. */
export function useCrewFixture(server: TestServer) {
  const fixture = new CrewFixture(server);
  beforeEach(async () => {
    fixture.staff = await createStaffedBrigade(server.database);
    server.clock.setTime(NOW);
  });
  return fixture;
}
