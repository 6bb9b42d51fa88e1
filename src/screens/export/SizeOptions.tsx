import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Design } from '../../document/types';
import {
  chooseLongEdge,
  setCustomSizeText,
  type ExportForm,
} from '../../export/exportForm';
import { getLongEdges } from '../../export/formats';
import { hasAspect } from '../../export/sizes';
import type { SizeSelection } from '../../export/sizeSelection';
import { getItem } from '../../utils/getItem';
import { CustomSizeFields } from './CustomSizeFields';
import { MemoryWarning } from './MemoryWarning';
import { SetPicker } from './SetPicker';

const NO_LONG_EDGE = 0;

function getSizeHint(
  { longEdge, sizes }: SizeSelection,
  { aspectRatio }: Design,
): string {
  if (longEdge !== null) {
    return 'Long edge in pixels, or tick several';
  }
  return sizes.every(size => hasAspect(size, ASPECT_RATIO_VALUES[aspectRatio]))
    ? 'Tick as many as you need'
    : `Framed as shown. Your design stays ${aspectRatio}`;
}

interface SizeOptionsProps {
  design: Design;
  form: ExportForm;
  selection: SizeSelection;
  onChange: (form: ExportForm) => void;
}

export function SizeOptions({
  design,
  form,
  selection,
  onChange,
}: SizeOptionsProps) {
  const longEdgeOptions = getLongEdges(form.format).map(value => ({
    value,
    label: String(value),
  }));

  return (
    <FormField label="Size" hint={getSizeHint(selection, design)}>
      <SegmentedControl
        label="Size"
        options={longEdgeOptions}
        value={selection.longEdge ?? NO_LONG_EDGE}
        onChange={longEdge => onChange(chooseLongEdge(form, longEdge))}
      />
      {selection.riskySize && (
        <MemoryWarning
          riskySize={selection.riskySize}
          longEdge={selection.longEdge}
          onOverride={() => onChange({ ...form, isMemoryRiskAccepted: true })}
        />
      )}
      <SetPicker
        design={design}
        form={form}
        initialCustomSize={getItem(selection.sizes, 0)}
        onChange={onChange}
      />
      {form.customSize && form.sizeIds.includes('custom') && (
        <CustomSizeFields
          format={form.format}
          value={form.customSize.text}
          onChange={text => onChange(setCustomSizeText(form, text))}
        />
      )}
    </FormField>
  );
}
