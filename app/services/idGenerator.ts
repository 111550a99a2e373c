import { randomUUID } from 'expo-crypto';

export interface IdGenerator {
  createId(): string;
}

export const deviceIdGenerator: IdGenerator = { createId: randomUUID };
