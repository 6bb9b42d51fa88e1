import { shallow } from 'zustand/shallow';
import { MAX_EFFECT_LAYER_COUNT } from '../document/limits';
import type { EffectLayer, Project, ProjectEdit } from '../document/types';
import type { EffectType } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { clamp } from '../utils/math';

const DEFAULT_SETTINGS = { opacity: 1, params: {} };

export function canAddLayer(project: Project): boolean {
  return project.effects.length < MAX_EFFECT_LAYER_COUNT;
}

export function hasDefaultSettings(layer: EffectLayer): boolean {
  const defaultLayer = { ...layer, ...DEFAULT_SETTINGS };
  return (
    layer.opacity === defaultLayer.opacity &&
    shallow(resolveEffectParams(layer), resolveEffectParams(defaultLayer))
  );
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
    { id: layerId, type, visible: true, order, ...DEFAULT_SETTINGS },
  ]);
}

/** Creates an edit that does nothing when no layer has `layerId`. */
function createLayerEdit(
  layerId: string,
  edit: (project: Project, layer: EffectLayer, index: number) => Project,
): ProjectEdit {
  return project => {
    const index = project.effects.findIndex(({ id }) => id === layerId);
    const layer = project.effects[index];
    return layer ? edit(project, layer, index) : project;
  };
}

function updateLayer(
  layerId: string,
  getChanges: (layer: EffectLayer) => Partial<EffectLayer>,
): ProjectEdit {
  return createLayerEdit(layerId, (project, layer) => {
    const updatedLayer = { ...layer, ...getChanges(layer) };
    return shallow(updatedLayer, layer)
      ? project
      : replaceLayers(
          project,
          project.effects.map(other =>
            other === layer ? updatedLayer : other,
          ),
        );
  });
}

export function addLayer(type: EffectType, layerId: string): ProjectEdit {
  return project =>
    canAddLayer(project) ? appendLayer(project, type, layerId) : project;
}

/** Inserts the copy directly above the original. */
export function duplicateLayer(layerId: string, copyId: string): ProjectEdit {
  return createLayerEdit(layerId, (project, layer, index) => {
    if (!canAddLayer(project)) {
      return project;
    }
    const layers = [...project.effects];
    layers.splice(index + 1, 0, { ...layer, id: copyId });
    return replaceLayers(project, layers);
  });
}

export function deleteLayer(layerId: string): ProjectEdit {
  return createLayerEdit(layerId, (project, layer) =>
    replaceLayers(
      project,
      project.effects.filter(other => other !== layer),
    ),
  );
}

/** `targetIndex` counts from the bottom and is clamped to the stack. */
export function moveLayer(layerId: string, targetIndex: number): ProjectEdit {
  return createLayerEdit(layerId, (project, layer, index) => {
    const newIndex = clamp(targetIndex, 0, project.effects.length - 1);
    if (newIndex === index) {
      return project;
    }
    const layers = project.effects.filter(other => other !== layer);
    layers.splice(newIndex, 0, layer);
    return replaceLayers(project, layers);
  });
}

export function toggleLayerVisibility(layerId: string): ProjectEdit {
  return updateLayer(layerId, layer => ({ visible: !layer.visible }));
}

export function setLayerOpacity(layerId: string, opacity: number): ProjectEdit {
  return updateLayer(layerId, () => ({ opacity }));
}

export function setLayerParameter(
  layerId: string,
  key: string,
  value: number,
): ProjectEdit {
  return updateLayer(layerId, layer =>
    resolveEffectParams(layer)[key] === value
      ? {}
      : { params: { ...layer.params, [key]: value } },
  );
}

/** Restores the default opacity and parameters. */
export function resetLayer(layerId: string): ProjectEdit {
  return updateLayer(layerId, layer =>
    hasDefaultSettings(layer) ? {} : DEFAULT_SETTINGS,
  );
}
