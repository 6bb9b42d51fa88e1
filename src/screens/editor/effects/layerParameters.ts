import type { EffectLayer } from '../../../document/types';
import type {
  EffectParameter,
  RangeParameter,
} from '../../../effects/definition';
import { EFFECTS } from '../../../effects/registry';
import { resolveEffectParams } from '../../../effects/resolveEffectParams';
import { formatDegrees, formatPercent } from '../../../utils/format';
import { AREA_LABELS } from './area/areaShapes';

export interface LayerParameter {
  key: string;
  definition: EffectParameter;
  value: number;
}

/** Returns the name of a layer's effect for a narrow panel. */
export function getShortLabel({ type }: EffectLayer): string {
  return type === 'chromatic' ? 'Chromatic' : EFFECTS[type].label;
}

export function formatRangeValue(
  definition: RangeParameter,
  value: number,
): string {
  return definition.unit === 'percent'
    ? formatPercent(value)
    : formatDegrees(value);
}

/** True for the choice of a layer's mode, whose control has a row of its own. */
export function isFullRowParameter({ definition }: LayerParameter): boolean {
  return definition.kind === 'choice' && !definition.appliesWhen;
}

/** Returns the parameters that apply in the layer's current mode, in display order. */
export function getLayerParameters(layer: EffectLayer): LayerParameter[] {
  const values = resolveEffectParams(layer);
  const getValue = (key: string) => values[key] ?? 0;
  return Object.entries<EffectParameter>(EFFECTS[layer.type].parameters)
    .filter(
      ([, { appliesWhen }]) =>
        !appliesWhen || appliesWhen.values.includes(getValue(appliesWhen.key)),
    )
    .filter(([, { isReplacedByArea }]) => !(isReplacedByArea && layer.area))
    .map(([key, definition]) => ({ key, definition, value: getValue(key) }));
}

/** Returns the layer's mode, then its area, or its opacity if reduced, or else its first slider. */
export function getSummaryParts(layer: EffectLayer): string[] {
  if (!layer.visible) {
    return ['Hidden'];
  }
  const parameters = getLayerParameters(layer);
  const [mode] = parameters.flatMap(({ definition, value }) =>
    definition.kind === 'choice' ? definition.options[value] : [],
  );
  const [firstSlider] = parameters.flatMap(({ definition, value }) =>
    definition.kind === 'range'
      ? `${definition.label} ${formatRangeValue(definition, value)}`
      : [],
  );
  const setting =
    layer.opacity < 1 ? `Opacity ${formatPercent(layer.opacity)}` : firstSlider;
  const detail = layer.area ? AREA_LABELS[layer.area.shape] : setting;
  return [mode, detail].filter(part => part !== undefined);
}

export function summarizeLayer(layer: EffectLayer): string {
  return getSummaryParts(layer).join(' · ');
}
