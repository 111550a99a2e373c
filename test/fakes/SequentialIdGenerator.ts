import type { IdGenerator } from '@/app/services/idGenerator';

/** Returns id-1, id-2 and so on. Reuse the instance across relaunches to keep ids unique. */
export class SequentialIdGenerator implements IdGenerator {
  private idCount = 0;

  createId(): string {
    this.idCount += 1;
    return `id-${this.idCount}`;
  }
}
