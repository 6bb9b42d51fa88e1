import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SliderRow } from '../../components/SliderRow';
import { hasMovement } from '../../composition/animatePoints';
import type { Design } from '../../document/types';
import type { ExportForm, SizeSelection } from '../../export/exportForm';
import { WEBP_QUALITY_RANGE, type ExportFormat } from '../../export/formats';
import { MOTION_OFF_MESSAGE } from '../../export/labels';
import { FORMAT_OPTIONS } from './formatOptions';
import { SizeOptions } from './SizeOptions';
import { VideoOptions } from './VideoOptions';

const FORMAT_HINTS: Record<ExportFormat, string> = {
  png: 'Lossless, with the widest colour',
  webp: 'Small files for the web',
  mp4: 'Video that loops without a seam',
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
          options={FORMAT_OPTIONS}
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
        form={form}
        selection={selection}
        aspectRatio={design.aspectRatio}
        onChange={onChange}
      />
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
      {isVideo && <VideoOptions form={form} onChange={onChange} />}
      {isVideo && design.backgroundColor.a < 1 && (
        <Notice
          tone="info"
          message="MP4 has no transparency"
          detail="The background fill will be solid."
        />
      )}
    </>
  );
}
