export function encodeAscii(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}

/** Big-endian; a negative `value` is written in two's complement. */
export function encodeInt32(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}
