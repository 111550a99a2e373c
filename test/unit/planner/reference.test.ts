import * as fc from 'fast-check';

import { computeDayCoverage } from '@/app/domain/planner/dayCoverage';
import { listCandidates, rankMeetingSlots } from '@/app/domain/planner/meetingSlots';
import { listParticipantFits } from '@/app/domain/planner/slotFit';
import { getDayRange } from '@/app/domain/time/wallTime';
import { meetingQueryArbitrary } from '@/test/support/plannerArbitraries';
import { listReferenceSegments, rankReferenceSlots } from '@/test/support/referencePlanner';

function sumSquaredPenalties(participants, slot) {
  return listParticipantFits(participants, slot).reduce((sum, fit) => sum + fit.penalty ** 2, 0);
}

test('rankMeetingSlots agrees with the brute-force reference', () => {
  fc.assert(
    fc.property(meetingQueryArbitrary, (query) => {
      expect(rankMeetingSlots(query)).toEqual(rankReferenceSlots(query));
    }),
    { numRuns: 500 },
  );
});

test('computeDayCoverage agrees with the brute-force reference', () => {
  fc.assert(
    fc.property(meetingQueryArbitrary, (query) => {
      const range = getDayRange(query.deviceTzId, query.day);

      const { segments } = computeDayCoverage(query.participants, range);

      expect(segments).toEqual(listReferenceSegments(query));
    }),
  );
});

// With GMT+00:20, the candidates start between the quarter hours on which shifts start and end.
test.each(['Europe/London', 'GMT+00:20'])(
  'every candidate in %s costs the sum of the squared penalties of its fits',
  (deviceTzId) => {
    fc.assert(
      fc.property(meetingQueryArbitrary, (query) => {
        const candidates = listCandidates(query, getDayRange(deviceTzId, query.day));

        expect(candidates.map((slot) => slot.cost)).toEqual(
          candidates.map((slot) => sumSquaredPenalties(query.participants, slot)),
        );
      }),
    );
  },
);
