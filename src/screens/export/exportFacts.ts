import type { ExportPlan } from '../../export/exportPlan';
import { formatByteCount, formatSize } from '../../export/labels';
import { estimateMemoryByteCount } from '../../export/memoryEstimate';
import type { ExportOutput } from '../../export/runExport';
import { formatSeconds } from '../../utils/format';

interface ExportFact {
  label: string;
  value: string;
}

function getFormatFact(plan: ExportPlan): ExportFact {
  if (plan.format === 'mp4') {
    return {
      label: `${plan.frameCount} frames`,
      value: formatSeconds(plan.frameCount / plan.fps),
    };
  }
  return {
    label: 'Colour',
    value: plan.request.colorSpace === 'p3' ? 'Display P3' : 'sRGB',
  };
}

/** `output` is null until the export has finished. */
export function listExportFacts(
  plan: ExportPlan,
  output: ExportOutput | null,
): ExportFact[] {
  const size = output?.size ?? plan.request.size;
  return [
    { label: 'Pixels', value: formatSize(size) },
    getFormatFact(plan),
    output
      ? { label: 'File size', value: formatByteCount(output.byteCount) }
      : {
          label: 'Est. memory',
          value: formatByteCount(estimateMemoryByteCount(size)),
        },
  ];
}
