import { listParticipantFits } from '@/app/domain/planner/slotFit';
import { MS_PER_HOUR } from '@/app/domain/time/units';
import { createZone, parseHours } from '@/test/support/builders';

function createHourSlot(start) {
  return { startUtc: Date.parse(start), endUtc: Date.parse(start) + MS_PER_HOUR };
}

test.each`
  name                                        | hours            | start                  | earlyMinutes | lateMinutes | isDayOff | penalty
  ${'inside the shift'}                       | ${'09:00-17:00'} | ${'2027-01-13T16:00Z'} | ${0}         | ${0}        | ${false} | ${0}
  ${'before the shift'}                       | ${'09:00-17:00'} | ${'2027-01-13T08:15Z'} | ${45}        | ${0}        | ${false} | ${90}
  ${'after the shift'}                        | ${'09:00-17:00'} | ${'2027-01-13T16:45Z'} | ${0}         | ${45}       | ${false} | ${45}
  ${'after midnight, nearest the last shift'} | ${'09:00-17:00'} | ${'2027-01-14T01:00Z'} | ${0}         | ${540}      | ${false} | ${540}
  ${'longer than the shift'}                  | ${'09:00-09:30'} | ${'2027-01-13T08:45Z'} | ${15}        | ${15}       | ${false} | ${45}
  ${'in the usual hours on Saturday'}         | ${'09:00-17:00'} | ${'2027-01-16T12:00Z'} | ${0}         | ${0}        | ${true}  | ${480}
  ${'before the usual hours on Sunday'}       | ${'09:00-17:00'} | ${'2027-01-17T08:00Z'} | ${60}        | ${0}        | ${true}  | ${600}
  ${'on Saturday in the Friday night shift'}  | ${'22:00-06:00'} | ${'2027-01-16T03:00Z'} | ${0}         | ${0}        | ${false} | ${0}
  ${'across two touching shifts'}             | ${'00:00-00:00'} | ${'2027-01-13T23:30Z'} | ${0}         | ${0}        | ${false} | ${0}
  ${'from a 24-hour shift into a day off'}    | ${'00:00-00:00'} | ${'2027-01-15T23:30Z'} | ${0}         | ${30}       | ${false} | ${30}
`('a slot $name has penalty $penalty', ({ name, hours, start, ...expected }) => {
  const participant = createZone('Europe/London', parseHours(hours));

  const fits = listParticipantFits([participant], createHourSlot(start));

  expect(fits).toEqual([{ participant, ...expected }]);
});

test('keeps the order of participants', () => {
  const participants = ['Asia/Tokyo', 'Europe/London', 'America/Denver'].map((id) =>
    createZone(id),
  );

  const fits = listParticipantFits(participants, createHourSlot('2027-01-13T09:00Z'));

  expect(fits.map((fit) => fit.participant)).toEqual(participants);
});

test('returns no fits for no participants', () => {
  expect(listParticipantFits([], createHourSlot('2027-01-13T09:00Z'))).toEqual([]);
});
