import { describe, expect, it } from 'vitest';
import { deriveIncidentClass } from '../../src/modules/alarms/incident-class.ts';
import { type CrewCandidate, getCrewReadiness } from '../../src/modules/alarms/readiness.ts';

function createCandidate(etaMin: number, fields: Partial<CrewCandidate> = {}): CrewCandidate {
  return {
    etaMin,
    isOverdue: false,
    isQualifiedDriver: false,
    isQualifiedCommander: false,
    ...fields,
  };
}
const createDriver = (etaMin: number) => createCandidate(etaMin, { isQualifiedDriver: true });
const createCommander = (etaMin: number) => createCandidate(etaMin, { isQualifiedCommander: true });
const createAllRounder = (etaMin: number) => ({
  ...createDriver(etaMin),
  isQualifiedCommander: true,
});

describe('getCrewReadiness', () => {
  it('is expected when the last member of the minimum crew arrives', () => {
    const crew = [createCandidate(15), createDriver(2), createCandidate(7), createCommander(3)];
    expect(getCrewReadiness(crew, 3)).toMatchObject({ status: 'expected', etaMin: 7 });
  });

  it('waits for the driver although enough members arrive earlier', () => {
    const crew = [createCandidate(1), createCandidate(1), createCommander(1), createDriver(12)];
    expect(getCrewReadiness(crew, 3).etaMin).toBe(12);
  });

  it('is ready when the whole crew is at the station', () => {
    expect(getCrewReadiness([createDriver(0), createCommander(0)], 2).status).toBe('ready');
  });

  it('names what is missing', () => {
    expect(getCrewReadiness([createCommander(1)], 4)).toMatchObject({
      status: 'incomplete',
      missingCrewCount: 3,
      hasDriver: false,
      hasCommander: true,
    });
  });

  it('does not count the only driver as the commander', () => {
    const readiness = getCrewReadiness([createAllRounder(1), createCandidate(1)], 2);
    expect(readiness).toMatchObject({ status: 'incomplete', hasCommander: false });
  });

  it('lets a qualified driver command when another member can drive', () => {
    expect(getCrewReadiness([createAllRounder(1), createDriver(4)], 2).etaMin).toBe(4);
  });

  it('is unconfirmed when the crew depends on an overdue member', () => {
    const crew = [createCommander(0), { ...createDriver(5), isOverdue: true }];
    expect(getCrewReadiness(crew, 2)).toMatchObject({ status: 'unconfirmed', etaMin: null });
  });
});

describe('deriveIncidentClass', () => {
  it.each([
    ['Pożar budynku', 'P'],
    ['POZAR SADZY W KOMINIE', 'P'],
    ['Building fire', 'P'],
    ['Wypadek', 'MZ'],
    ['Powalone drzewo, Pożarowo 3', 'MZ'],
    ['Kolizja, Płońsk', 'MZ'],
    ['Ćwiczenia: pożar lasu', 'C'],
    ['Zabezpieczenie rejonu', 'PZR'],
  ])('classifies "%s" as %s', (type, expectedClass) => {
    expect(deriveIncidentClass(type)).toBe(expectedClass);
  });
});
