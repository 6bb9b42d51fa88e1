import { encodeAscii, encodeInt32 } from './bytes';

// A version 4 matrix display profile, laid out as in ICC.1:2010.

const HEADER_BYTE_COUNT = 128;
const TAG_ENTRY_BYTE_COUNT = 12;

const D50_WHITE = [0.9642, 1, 0.82491];

/** The Bradford adaptation from D65 to D50, by rows. */
const CHROMATIC_ADAPTATION = [
  [1.04788, 0.02292, -0.05022],
  [0.02959, 0.99048, -0.01707],
  [-0.00925, 0.01507, 0.75168],
];

/** The Display P3 primaries in XYZ, adapted to D50. */
const RED_PRIMARY = [0.51512, 0.24119, -0.00105];
const GREEN_PRIMARY = [0.29198, 0.69224, 0.04188];
const BLUE_PRIMARY = [0.1571, 0.06657, 0.78407];

/** The sRGB transfer function as parametric curve type 3: g, a, b, c, d. */
const TRANSFER_CURVE_TYPE = 3;
const TRANSFER_PARAMETERS = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

function createZeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

function encodeInt16(value: number): number[] {
  return encodeInt32(value).slice(2);
}

function encodeS15Fixed16(values: number[]): number[] {
  return values.flatMap(value => encodeInt32(Math.round(value * 0x10000)));
}

function encodeTagData(type: string, content: number[]): number[] {
  return [...encodeAscii(type), ...createZeros(4), ...content];
}

function encodeXyzTag(xyz: number[]): number[] {
  return encodeTagData('XYZ ', encodeS15Fixed16(xyz));
}

function encodeTextTag(text: string): number[] {
  const recordCount = 1;
  const recordByteCount = 12;
  const textOffset = 28;
  const utf16Text = encodeAscii(text).flatMap(encodeInt16);
  return encodeTagData('mluc', [
    ...encodeInt32(recordCount),
    ...encodeInt32(recordByteCount),
    ...encodeAscii('enUS'),
    ...encodeInt32(utf16Text.length),
    ...encodeInt32(textOffset),
    ...utf16Text,
  ]);
}

function createTags(): Record<string, number[]> {
  const transferCurve = encodeTagData('para', [
    ...encodeInt16(TRANSFER_CURVE_TYPE),
    ...createZeros(2),
    ...encodeS15Fixed16(TRANSFER_PARAMETERS),
  ]);
  return {
    desc: encodeTextTag('Display P3'),
    cprt: encodeTextTag('No copyright'),
    wtpt: encodeXyzTag(D50_WHITE),
    chad: encodeTagData('sf32', encodeS15Fixed16(CHROMATIC_ADAPTATION.flat())),
    rXYZ: encodeXyzTag(RED_PRIMARY),
    gXYZ: encodeXyzTag(GREEN_PRIMARY),
    bXYZ: encodeXyzTag(BLUE_PRIMARY),
    rTRC: transferCurve,
    gTRC: transferCurve,
    bTRC: transferCurve,
  };
}

function encodeHeader(profileByteCount: number): Uint8Array {
  const version = [4, 0x30];
  const creationDate = [2027, 1, 1];
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(encodeInt32(profileByteCount), 0);
  header.set(version, 8);
  header.set(encodeAscii('mntr'), 12);
  header.set(encodeAscii('RGB '), 16);
  header.set(encodeAscii('XYZ '), 20);
  header.set(creationDate.flatMap(encodeInt16), 24);
  header.set(encodeAscii('acsp'), 36);
  header.set(encodeS15Fixed16(D50_WHITE), 68);
  return header;
}

export function createDisplayP3Profile(): Uint8Array {
  const tags = Object.entries(createTags());
  const tagTable = encodeInt32(tags.length);
  const dataOffset =
    HEADER_BYTE_COUNT + tagTable.length + tags.length * TAG_ENTRY_BYTE_COUNT;
  const tagData: number[] = [];
  for (const [signature, data] of tags) {
    tagTable.push(
      ...encodeAscii(signature),
      ...encodeInt32(dataOffset + tagData.length),
      ...encodeInt32(data.length),
    );
    const paddingByteCount = (4 - (data.length % 4)) % 4;
    tagData.push(...data, ...createZeros(paddingByteCount));
  }
  return Uint8Array.from([
    ...encodeHeader(dataOffset + tagData.length),
    ...tagTable,
    ...tagData,
  ]);
}
