import type { LayerArea } from '../../../../effects/layerArea';

/** The field of an area that a handle changes. */
export type AreaField = 'center' | 'angle' | 'size';

export const AREA_LABELS: Record<LayerArea['shape'] | 'whole', string> = {
  whole: 'Whole',
  half: 'Half',
  band: 'Band',
  circle: 'Circle',
};

export const AREA_FIELDS: Record<LayerArea['shape'], AreaField[]> = {
  half: ['center', 'angle'],
  band: ['center', 'angle', 'size'],
  circle: ['center', 'size'],
};
