import { createMemberDetails } from '../../../../test/crewFixtures';
import { filterCrew, type CrewFilter } from './crewFilters';

const MARK = {
  id: 'mark-1',
  label: 'KPP',
  name: 'Ratownik',
  color: '#0F7F33',
  applies: true,
  unmetRequirements: [],
};

const CREW = [
  createMemberDetails({ displayName: 'Łukasz Bąk', isQualifiedDriver: true }),
  createMemberDetails({ displayName: 'Anna Lis-Wójcik', marks: [MARK], ringStatus: 'blocked' }),
  createMemberDetails({
    displayName: 'Jan Kos',
    unavailableUntil: '2030-01-01T00:00:00Z',
    medicalStatus: null,
  }),
];

function listNames(filter: CrewFilter, searchText = '') {
  return filterCrew(CREW, filter, searchText).map((member) => member.displayName);
}

test.each([
  ['bak luk', 'Łukasz Bąk'],
  [' wojcik ', 'Anna Lis-Wójcik'],
  ['kpp', 'Anna Lis-Wójcik'],
])('"%s" finds %s', (searchText, expectedName) => {
  expect(listNames('all', searchText)).toEqual([expectedName]);
});

test('searches a name in another alphabet', () => {
  const crew = [...CREW, createMemberDetails({ displayName: 'Олена Коваль' })];
  expect(filterCrew(crew, 'all', 'ков')).toMatchObject([{ displayName: 'Олена Коваль' }]);
});

test.each<[CrewFilter, string[]]>([
  ['available', ['Łukasz Bąk', 'Anna Lis-Wójcik']],
  ['drivers', ['Łukasz Bąk']],
  ['needsAttention', ['Anna Lis-Wójcik']],
])('the filter %s keeps %j', (filter, expectedNames) => {
  expect(listNames(filter)).toEqual(expectedNames);
});
