import type { Interval } from '@/app/domain/intervals';
import type { Participant } from '@/app/domain/participant';

export interface SlotProps {
  slot: Interval;
  participants: Participant[];
}
