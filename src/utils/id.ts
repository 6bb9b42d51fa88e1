import { v4 as createUuid } from 'uuid';

export function createId(): string {
  // Hermes has no `crypto`. These ids must be unique, not unguessable.
  const random = Uint8Array.from({ length: 16 }, () => Math.random() * 256);
  return createUuid({ random });
}
