import type { EffectLayer } from '../../../document/types';
import type {
  EffectParameter,
  RangeParameter,
} from '../../../effects/definition';
import { EFFECTS } from '../../../effects/registry';
import { resolveEffectParams } from '../../../effects/resolveEffectParams';

export interface LayerParameter {
  key: string;
  definition: EffectParameter;
  value: number;
}

export function formatPercent(fraction: number): string {
  return `${Number((fraction * 100).toFixed(2))}%`;
}

export function formatRangeValue(
  definition: RangeParameter,
  value: number,
): string {
  return definition.unit === 'percent'
    ? formatPercent(value)
    : `${Math.round(value)}°`;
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
    .map(([key, definition]) => ({ key, definition, value: getValue(key) }));
}

function describeParameter({
  definition,
  value,
}: LayerParameter): string | undefined {
  switch (definition.kind) {
    case 'range':
      return `${definition.label} ${formatRangeValue(definition, value)}`;
    case 'choice':
      return definition.options[value];
    case 'seed':
      return undefined;
  }
}

/** Returns a caption that tells layers of one type apart: the first parameter and any reduced opacity. */
export function summarizeLayer(layer: EffectLayer): string {
  if (!layer.visible) {
    return 'Hidden';
  }
  const [firstParameter] = getLayerParameters(layer);
  return [
    firstParameter && describeParameter(firstParameter),
    layer.opacity < 1 && `Opacity ${formatPercent(layer.opacity)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
