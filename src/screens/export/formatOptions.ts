import { EXPORT_FORMAT_LABELS, EXPORT_FORMATS } from '../../export/formats';

export const FORMAT_OPTIONS = EXPORT_FORMATS.map(value => ({
  value,
  label: EXPORT_FORMAT_LABELS[value],
}));
