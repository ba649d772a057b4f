import { randomInt, randomUUID } from 'node:crypto';

export function createRandomEmail() {
  return `${randomUUID()}@example.test`;
}

export function createRandomPhoneNumber() {
  return `+1202${randomInt(5_000_000, 9_000_000)}`;
}
