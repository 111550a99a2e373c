import { listUpcomingClockChanges } from '@/app/domain/planner/clockChanges';
import { formatClockChange } from '@/app/domain/format/clockChange';
import { createZone } from '@/test/support/builders';

test.each([
  {
    name: 'one zone with a temporary difference',
    deviceTzId: 'Europe/London',
    tzIds: ['America/New_York'],
    date: '2027-03-10',
    expected:
      'New York moves its clocks 1h forward on Sun 14 Mar. It is 4h behind you, not 5h, until Sun 28 Mar.',
  },
  {
    name: 'one zone with a lasting difference',
    deviceTzId: 'Asia/Kolkata',
    tzIds: ['Australia/Sydney'],
    date: '2027-04-01',
    expected:
      'Sydney moves its clocks 1h back on Sun 4 Apr. It is 4h 30m ahead of you, not 5h 30m.',
  },
  {
    name: 'zones with equal differences',
    deviceTzId: 'Europe/London',
    tzIds: ['America/New_York', 'America/Toronto'],
    date: '2027-03-10',
    expected:
      'New York and Toronto move their clocks 1h forward on Sun 14 Mar. They are 4h behind you, not 5h, until Sun 28 Mar.',
  },
  {
    name: 'many zones with unequal differences',
    deviceTzId: 'Europe/London',
    tzIds: ['New_York', 'Chicago', 'Denver', 'Boise', 'Halifax'].map((city) => `America/${city}`),
    date: '2027-03-10',
    expected:
      'New York, Chicago, Denver and 2 more move their clocks 1h forward on Sun 14 Mar. Working hours there start 1h earlier for you, until Sun 28 Mar.',
  },
  {
    name: 'a device change with one zone',
    deviceTzId: 'Europe/London',
    tzIds: ['Asia/Tokyo'],
    date: '2027-03-24',
    expected: 'Your clocks move 1h forward on Sun 28 Mar. Tokyo is 8h ahead of you, not 9h.',
  },
  {
    name: 'a device change with equal differences',
    deviceTzId: 'Europe/London',
    tzIds: ['Asia/Tokyo', 'Asia/Seoul'],
    date: '2027-10-27',
    expected:
      'Your clocks move 1h back on Sun 31 Oct. Tokyo and Seoul are 9h ahead of you, not 8h.',
  },
  {
    name: 'a device change with unequal differences',
    deviceTzId: 'Europe/London',
    tzIds: ['Asia/Tokyo', 'America/New_York'],
    date: '2027-03-24',
    expected:
      'Your clocks move 1h forward on Sun 28 Mar. Working hours in Tokyo and New York start 1h later for you.',
  },
  {
    name: 'a change of both the zone and the device',
    deviceTzId: 'Australia/Sydney',
    tzIds: ['Australia/Lord_Howe'],
    date: '2027-09-30',
    expected:
      'Lord Howe moves its clocks 30m forward on Sun 3 Oct, and yours move 1h forward. It is on the same time as you, not 30m ahead.',
  },
  {
    name: 'a change of both on different local dates',
    deviceTzId: 'Australia/Lord_Howe',
    tzIds: ['Pacific/Easter'],
    date: '2027-04-01',
    expected:
      'Easter moves its clocks 1h back on Sat 3 Apr, and yours move 30m back on Sun 4 Apr. It is 16h 30m behind you, not 16h.',
  },
  {
    name: 'a difference that becomes zero',
    deviceTzId: 'America/Phoenix',
    tzIds: ['America/Los_Angeles'],
    date: '2027-03-10',
    expected:
      'Los Angeles moves its clocks 1h forward on Sun 14 Mar. It is on the same time as you, not 1h behind.',
  },
  {
    name: 'a difference that was zero',
    deviceTzId: 'America/Phoenix',
    tzIds: ['America/Denver'],
    date: '2027-03-10',
    expected:
      'Denver moves its clocks 1h forward on Sun 14 Mar. It is 1h ahead of you, not on the same time.',
  },
  {
    name: 'a change from midnight back to 23:00',
    deviceTzId: 'UTC',
    tzIds: ['America/Santiago'],
    date: '2027-04-01',
    expected: 'Santiago moves its clocks 1h back on Sun 4 Apr. It is 4h behind you, not 3h.',
  },
])('describes $name', ({ deviceTzId, tzIds, date, expected }) => {
  const zones = tzIds.map((tzId) => createZone(tzId));

  const changes = listUpcomingClockChanges({ zones, deviceTzId, now: Date.parse(date) });

  expect(changes.map(formatClockChange)).toEqual([expected]);
});
