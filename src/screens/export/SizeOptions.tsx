import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../document/aspectRatio';
import {
  chooseSizeOption,
  setCustomSizeText,
  toSizeText,
  type ExportForm,
  type SizeOption,
  type SizeSelection,
} from '../../export/exportForm';
import { getLongEdges } from '../../export/formats';
import { formatByteCount, formatSize } from '../../export/labels';
import { estimateMemoryByteCount } from '../../export/memoryEstimate';
import { getLongEdge, hasAspect, isSameSize } from '../../export/sizes';
import type { Size } from '../../utils/geometry';
import { CustomSizeFields } from './CustomSizeFields';
import { NamedSizePicker } from './NamedSizePicker';

interface MemoryWarningProps {
  riskySize: Size;
  selectedSize: Size;
  onOverride: () => void;
}

function MemoryWarning({
  riskySize,
  selectedSize,
  onOverride,
}: MemoryWarningProps) {
  const isLowered = !isSameSize(riskySize, selectedSize);
  const cause = `${formatSize(riskySize)} needs about ${formatByteCount(estimateMemoryByteCount(riskySize))}`;
  return (
    <Notice
      tone="warning"
      message="This size may fail on this device"
      detail={
        isLowered
          ? `${cause}, so ${getLongEdge(selectedSize)} is selected.`
          : `${cause}.`
      }
      action={
        isLowered && (
          <Button
            label={`Use ${getLongEdge(riskySize)} anyway`}
            onPress={onOverride}
          />
        )
      }
    />
  );
}

function getSizeHint(
  { selectedOption, size }: SizeSelection,
  aspectRatio: AspectRatio,
): string {
  if (selectedOption !== 'custom') {
    return 'Long edge, in pixels';
  }
  return hasAspect(size, ASPECT_RATIO_VALUES[aspectRatio])
    ? 'Exact width and height'
    : `Refitted as shown. Your design stays ${aspectRatio}`;
}

interface SizeOptionsProps {
  form: ExportForm;
  selection: SizeSelection;
  aspectRatio: AspectRatio;
  onChange: (form: ExportForm) => void;
}

export function SizeOptions({
  form,
  selection,
  aspectRatio,
  onChange,
}: SizeOptionsProps) {
  const options: SegmentOption<SizeOption>[] = [
    ...getLongEdges(form.format).map(value => ({
      value,
      label: String(value),
    })),
    { value: 'custom', label: 'Custom' },
  ];

  return (
    <>
      <FormField label="Size" hint={getSizeHint(selection, aspectRatio)}>
        <SegmentedControl
          label="Size"
          options={options}
          value={selection.selectedOption}
          onChange={option =>
            onChange(chooseSizeOption(form, option, selection.size))
          }
        />
      </FormField>
      {form.isCustomSize && form.customSize && (
        <>
          <CustomSizeFields
            format={form.format}
            value={form.customSize.text}
            onChange={text => onChange(setCustomSizeText(form, text))}
          />
          <NamedSizePicker
            format={form.format}
            value={selection.isValid ? selection.size : null}
            onChange={size =>
              onChange(setCustomSizeText(form, toSizeText(size)))
            }
          />
        </>
      )}
      {selection.riskySize && (
        <MemoryWarning
          riskySize={selection.riskySize}
          selectedSize={selection.size}
          onOverride={() => onChange({ ...form, isMemoryRiskAccepted: true })}
        />
      )}
    </>
  );
}
