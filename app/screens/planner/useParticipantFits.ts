import { useMemo } from 'react';

import type { Interval } from '@/app/domain/intervals';
import type { Participant } from '@/app/domain/participant';
import { listParticipantFits, type ParticipantFit } from '@/app/domain/planner/slotFit';

const MAX_VISIBLE_FIT_COUNT = 6;

interface ParticipantFits {
  /** In participant order, or by descending penalty if there are more than visibleFits. */
  fits: ParticipantFit[];
  visibleFits: ParticipantFit[];
  /** The number of participants for whom slot is outside working hours. */
  affectedCount: number;
}

export function useParticipantFits(
  participants: Participant[],
  { startUtc, endUtc }: Interval,
): ParticipantFits {
  return useMemo(() => {
    const fits = listParticipantFits(participants, { startUtc, endUtc });
    const affectedCount = fits.filter((fit) => fit.penalty > 0).length;
    if (fits.length <= MAX_VISIBLE_FIT_COUNT) return { fits, visibleFits: fits, affectedCount };
    fits.sort((left, right) => right.penalty - left.penalty);
    // The last row counts the collapsed participants.
    return { fits, visibleFits: fits.slice(0, MAX_VISIBLE_FIT_COUNT - 1), affectedCount };
  }, [participants, startUtc, endUtc]);
}
