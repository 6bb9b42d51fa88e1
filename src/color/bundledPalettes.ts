import { parseHexColor } from './hex';
import type { NamedPalette } from './types';

/** Model-designed. Each runs from dark to light, through hues that blend cleanly. */
const HEX_CODES_BY_NAME = {
  Sundown: '1D1152 6A2C91 E23E6B FF8A4C FFD9A0',
  Riviera: '062A52 0B6FC2 1CC3D9 A8F0E6 FFF4DC',
  Guava: 'B3124F FF4F70 FF9478 FFD3B0',
  Iris: '17114F 4733D6 8E7BFF D9C6FF',
  Fern: '06261E 0F6146 46B06A CDEFA0',
  Citrus: 'E8431F FF8A1F FFC233 FFF2A8',
  Arcade: '10002E 5B12E0 F21FA6 5CE8FF',
  Cobalt: '040B3D 0B2FD6 4D8DFF EAF3FF',
  Peacock: '15104A 0A57A3 00A8A0 9BF0B4',
  Cherry: '24030E 8A0A2C F02B45 FFC2C7',
  Signal: '1420B8 FF5A36 FFEDE0',
  Dragon: '3D0A4F C2188F FF6FB5 FFF0F5',
  Macaron: 'B9A8F5 FFB3CF FFD6BF FFF5DE',
  Seafoam: '7FB8F0 8FDDE3 BDF2DC F4FDEB',
  Blossom: 'E87FA6 F9B2C4 FFDCD9 FFF7F2',
  Haze: '8C9BF0 B5B8FA E0CFFA FDF0F7',
  Apricot: 'F58F6E FFB88A FFDDB3 FFF8EB',
  Pearl: 'B4C2E0 D9CFE8 F2E2E4 FCFAF5',
  Adobe: '4A1C17 A8452B DB8556 F5DDBD',
  Fjord: '14232E 35586B 7FA3B0 E3EDEE',
  Sage: '22382F 55795F A3BD98 F1F0DD',
  Fig: '26122B 63305C B5697F F2CDBD',
  Lantern: '0B0A1F 3A1642 C2431F FFC15E',
  Ink: '0C0D12 343845 9298A8 F4F5F8',
};

export const BUNDLED_PALETTES: NamedPalette[] = Object.entries(
  HEX_CODES_BY_NAME,
).map(([name, hexCodes]) => ({
  id: `bundled-${name.toLowerCase()}`,
  name,
  colors: hexCodes.split(' ').map(hex => parseHexColor(hex)),
}));
