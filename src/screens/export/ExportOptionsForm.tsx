import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import { SliderRow } from '../../components/SliderRow';
import type { ColorSpace } from '../../color/types';
import { hasMovement } from '../../composition/animatePoints';
import type { Design } from '../../document/types';
import type { ExportForm } from '../../export/exportForm';
import { WEBP_QUALITY_RANGE, type ExportFormat } from '../../export/formats';
import { MOTION_OFF_MESSAGE } from '../../export/labels';
import type { SizeSelection } from '../../export/sizeSelection';
import { isDesignOpaque } from '../../render/planFrame';
import { FORMAT_OPTIONS } from './formatOptions';
import { SizeOptions } from './SizeOptions';
import { VideoOptions } from './VideoOptions';

const FORMAT_HINTS: Record<ExportFormat, string> = {
  png: 'Lossless',
  webp: 'Small files for the web',
  mp4: 'Video that loops without a seam',
};

const SRGB_FORMAT_OPTIONS = FORMAT_OPTIONS.map(option =>
  option.value === 'png' ? { ...option, label: 'PNG' } : option,
);

const COLOR_SPACE_OPTIONS: SegmentOption<ColorSpace>[] = [
  { value: 'p3', label: 'Display P3' },
  { value: 'srgb', label: 'sRGB' },
];

const COLOR_SPACE_HINTS: Record<ColorSpace, string> = {
  p3: 'The widest colour, for wallpapers',
  srgb: 'Looks the same on any site or slide',
};

function formatQuality(quality: number): string {
  return quality === WEBP_QUALITY_RANGE.max
    ? `${quality} (lossless)`
    : String(quality);
}

interface ExportOptionsFormProps {
  design: Design;
  form: ExportForm;
  selection: SizeSelection;
  onChange: (form: ExportForm) => void;
  onEnableMotion: () => void;
}

export function ExportOptionsForm({
  design,
  form,
  selection,
  onChange,
  onEnableMotion,
}: ExportOptionsFormProps) {
  const isVideo = form.format === 'mp4';
  return (
    <>
      <FormField label="Format" hint={FORMAT_HINTS[form.format]}>
        <SegmentedControl
          label="Format"
          options={
            form.colorSpace === 'p3' ? FORMAT_OPTIONS : SRGB_FORMAT_OPTIONS
          }
          value={form.format}
          onChange={format => onChange({ ...form, format })}
        />
      </FormField>
      {isVideo && !design.motion.enabled && (
        <Notice
          tone="info"
          message={MOTION_OFF_MESSAGE}
          action={
            <Button
              label="Turn on motion"
              icon="play-outline"
              onPress={onEnableMotion}
            />
          }
        />
      )}
      {isVideo && design.motion.enabled && !hasMovement(design.motion) && (
        <Notice tone="info" message="Intensity is 0, so nothing will move" />
      )}
      <SizeOptions
        design={design}
        form={form}
        selection={selection}
        onChange={onChange}
      />
      {form.format === 'png' && (
        <FormField label="Colour" hint={COLOR_SPACE_HINTS[form.colorSpace]}>
          <SegmentedControl
            label="Colour"
            options={COLOR_SPACE_OPTIONS}
            value={form.colorSpace}
            onChange={colorSpace => onChange({ ...form, colorSpace })}
          />
        </FormField>
      )}
      {form.format === 'webp' && (
        <SliderRow
          label="Quality"
          value={form.quality}
          range={WEBP_QUALITY_RANGE}
          step={1}
          formatValue={formatQuality}
          onCommit={quality => onChange({ ...form, quality })}
        />
      )}
      {isVideo && (
        <VideoOptions
          form={form}
          loopDurationSec={design.motion.durationSec}
          onChange={onChange}
        />
      )}
      {isVideo && !isDesignOpaque(design) && (
        <Notice
          tone="info"
          message="MP4 has no transparency"
          detail="The background fill will be solid."
        />
      )}
    </>
  );
}
