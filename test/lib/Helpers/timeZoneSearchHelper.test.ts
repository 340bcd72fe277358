import {
  describeTimeZone,
  searchTimeZones,
  sortTimeZones,
} from '../../../lib/Helpers/timeZoneSearchHelper';

const CURRENT_TIME = new Date('2027-01-13T12:00:00Z');
const ZONES = [
  ['America/Indiana/Knox', 'United States', 'Central - IN (Starke)'],
  ['America/New_York', 'United States', 'Eastern (most areas)'],
  ['America/Sao_Paulo', 'Brazil', null],
  ['America/St_Johns', 'Canada', null],
  ['Asia/Kolkata', 'India', null],
].map(([name, countryName, comment]) => ({
  name,
  countryName,
  comment,
  utcOffsetMinutes: 0,
}));

const getNames = zones => zones.map(zone => zone.name);

test.each([
  ['  NEW yo ', ['America/New_York']],
  ['America/New_York', ['America/New_York']],
  ['eastern', ['America/New_York']],
  ['São Paulo', ['America/Sao_Paulo']],
  ['St. John’s', ['America/St_Johns']],
  ['brazil', ['America/Sao_Paulo']],
  ['india', ['Asia/Kolkata', 'America/Indiana/Knox']],
  ['USA', ['America/Indiana/Knox', 'America/New_York']],
  ['ork', []],
  ['', getNames(ZONES)],
])('the query %j finds %j', (query, expectedNames) => {
  expect(getNames(searchTimeZones(ZONES, query))).toEqual(expectedNames);
});

test('a suggested zone comes first and once, and the others follow by city', () => {
  const suggestedNames = ['America/St_Johns', 'America/St_Johns'];
  expect(getNames(sortTimeZones(ZONES, suggestedNames, CURRENT_TIME))).toEqual([
    'America/St_Johns',
    'America/Indiana/Knox',
    'Asia/Kolkata',
    'America/New_York',
    'America/Sao_Paulo',
  ]);
});

test('a suggested legacy name is added with its offset', () => {
  expect(
    sortTimeZones(ZONES, ['Asia/Calcutta'], CURRENT_TIME)[0],
  ).toMatchObject({
    name: 'Asia/Calcutta',
    utcOffsetMinutes: 330,
  });
});

test.each([
  ['United States', 'Pacific', false, 'United States · Pacific'],
  ['United States', 'Pacific', true, 'United States · This phone'],
  ['Germany', 'most of Germany', false, 'Germany'],
  [null, null, false, ''],
])(
  'country=%s, comment=%s, isDeviceZone=%s reads %j',
  (countryName, comment, isDeviceZone, expectedText) => {
    expect(describeTimeZone({countryName, comment}, isDeviceZone)).toBe(
      expectedText,
    );
  },
);
