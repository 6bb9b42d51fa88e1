import { MAX_EFFECT_LAYER_COUNT } from '../document/limits';
import type { EffectLayer, Motion, Project } from '../document/types';
import type { EffectType } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { isSameData } from '../utils/isSameData';
import { clamp } from '../utils/math';
import { updateMotion } from './motion';

/** Replaces an intensity of 0, at which an animated layer is still. */
const VISIBLE_INTENSITY = 30;

export function canAddLayer(project: Project): boolean {
  return project.effects.length < MAX_EFFECT_LAYER_COUNT;
}

export function findLayer(
  project: Project,
  layerId: string | null,
): EffectLayer | undefined {
  'worklet';
  return project.effects.find(({ id }) => id === layerId);
}

/** Does nothing when no layer has `layerId`. */
export function updateLayer(
  project: Project,
  layerId: string,
  getUpdatedLayer: (layer: EffectLayer) => EffectLayer,
): Project {
  'worklet';
  const effects = project.effects.map(layer =>
    layer.id === layerId ? getUpdatedLayer(layer) : layer,
  );
  return isSameData(effects, project.effects)
    ? project
    : { ...project, effects };
}

/** Stores `layers`, bottom first, with each `order` equal to its index. */
function replaceLayers(project: Project, layers: EffectLayer[]): Project {
  const effects = layers.map((layer, order) =>
    layer.order === order ? layer : { ...layer, order },
  );
  return { ...project, effects };
}

/** Returns `project` with a default layer on top, even past the layer limit. */
export function appendLayer(
  project: Project,
  type: EffectType,
  layerId: string,
): Project {
  const order = project.effects.length;
  return replaceLayers(project, [
    ...project.effects,
    { id: layerId, type, visible: true, order, opacity: 1, params: {} },
  ]);
}

export function addLayer(
  project: Project,
  type: EffectType,
  layerId: string,
): Project {
  return canAddLayer(project) ? appendLayer(project, type, layerId) : project;
}

/** Inserts the copy directly above the original. */
export function duplicateLayer(
  project: Project,
  layerId: string,
  copyId: string,
): Project {
  if (!canAddLayer(project) || !findLayer(project, layerId)) {
    return project;
  }
  return replaceLayers(
    project,
    project.effects.flatMap(layer =>
      layer.id === layerId ? [layer, { ...layer, id: copyId }] : layer,
    ),
  );
}

export function deleteLayer(project: Project, layerId: string): Project {
  const layers = project.effects.filter(({ id }) => id !== layerId);
  return findLayer(project, layerId) ? replaceLayers(project, layers) : project;
}

/** `targetIndex` counts from the bottom and is clamped to the stack. */
export function moveLayer(
  project: Project,
  layerId: string,
  targetIndex: number,
): Project {
  const layer = findLayer(project, layerId);
  const newIndex = clamp(targetIndex, 0, project.effects.length - 1);
  if (!layer || project.effects[newIndex] === layer) {
    return project;
  }
  const layers = project.effects.filter(other => other !== layer);
  layers.splice(newIndex, 0, layer);
  return replaceLayers(project, layers);
}

export function toggleLayerVisibility(
  project: Project,
  layerId: string,
): Project {
  return updateLayer(project, layerId, layer => ({
    ...layer,
    visible: !layer.visible,
  }));
}

export function setLayerOpacity(
  project: Project,
  layerId: string,
  opacity: number,
): Project {
  return updateLayer(project, layerId, layer => ({ ...layer, opacity }));
}

export function setLayerParameter(
  project: Project,
  layerId: string,
  key: string,
  value: number,
): Project {
  return updateLayer(project, layerId, layer =>
    resolveEffectParams(layer)[key] === value
      ? layer
      : { ...layer, params: { ...layer.params, [key]: value } },
  );
}

export function isLayerMoving(layer: EffectLayer, motion: Motion): boolean {
  return layer.animated === true && motion.enabled && motion.intensity > 0;
}

/** Also turns the design's motion on, without which the layer would be still. */
export function startLayerAnimation(
  project: Project,
  layerId: string,
): Project {
  return updateMotion(
    updateLayer(project, layerId, layer => ({ ...layer, animated: true })),
    { enabled: true, intensity: project.motion.intensity || VISIBLE_INTENSITY },
  );
}

export function stopLayerAnimation(project: Project, layerId: string): Project {
  return updateLayer(project, layerId, layer =>
    layer.animated ? { ...layer, animated: false } : layer,
  );
}

export function hasDefaultSettings(layer: EffectLayer): boolean {
  const defaultParams = resolveEffectParams({ type: layer.type, params: {} });
  return (
    layer.opacity === 1 &&
    !layer.area &&
    !layer.animated &&
    isSameData(resolveEffectParams(layer), defaultParams)
  );
}

/** Restores the default opacity, parameters, area and animation. */
export function resetLayer(project: Project, layerId: string): Project {
  return updateLayer(project, layerId, layer => {
    const { id, type, visible, order } = layer;
    return hasDefaultSettings(layer)
      ? layer
      : { id, type, visible, order, opacity: 1, params: {} };
  });
}
