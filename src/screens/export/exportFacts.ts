import { resizePlan, type ExportPlan } from '../../export/exportPlan';
import { formatByteCount, formatSize } from '../../export/labels';
import { estimateMemoryByteCount } from '../../export/memoryEstimate';
import type { ExportOutput } from '../../export/runExport';
import { estimateVideoByteCount } from '../../export/videoEncoding';
import { sumBy } from '../../utils/aggregate';
import { formatSeconds } from '../../utils/format';
import { getItem } from '../../utils/getItem';

interface ExportFact {
  label: string;
  value: string;
}

function getExtentFact(plans: ExportPlan[]): ExportFact {
  const { format, request } = getItem(plans, 0);
  return plans.length === 1
    ? { label: 'Pixels', value: formatSize(request.size) }
    : {
        label: format === 'mp4' ? 'Videos' : 'Pictures',
        value: String(plans.length),
      };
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

export function listPlanFacts(plans: ExportPlan[]): ExportFact[] {
  const videoPlans = plans.filter(plan => plan.format === 'mp4');
  const videoByteCount = sumBy(videoPlans, estimateVideoByteCount);
  // Files render one at a time, so the largest sets the peak.
  const memoryByteCount = Math.max(
    ...plans.map(plan => estimateMemoryByteCount(plan.request.size)),
  );
  return [
    getExtentFact(plans),
    videoPlans.length > 0
      ? { label: 'Est. file size', value: formatByteCount(videoByteCount) }
      : getFormatFact(getItem(plans, 0)),
    { label: 'Est. memory', value: formatByteCount(memoryByteCount) },
  ];
}

export function listOutputFacts(outputs: ExportOutput[]): ExportFact[] {
  const byteCount = sumBy(outputs, output => output.byteCount);
  return [
    getExtentFact(outputs.map(({ plan, size }) => resizePlan(plan, size))),
    getFormatFact(getItem(outputs, 0).plan),
    {
      label: outputs.length === 1 ? 'File size' : 'Total size',
      value: formatByteCount(byteCount),
    },
  ];
}

/** Lists each size once, with no line break inside one. */
export function formatSizeList(plans: ExportPlan[]): string {
  const labels = plans.map(plan =>
    formatSize(plan.request.size).replace(/ /g, '\u00a0'),
  );
  return [...new Set(labels)].join(', ');
}
