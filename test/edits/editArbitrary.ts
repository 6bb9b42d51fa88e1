import fc from 'fast-check';
import { ASPECT_RATIOS } from '../../src/document/aspectRatio';
import {
  DURATION_SEC_RANGE,
  GRID_SIZE_RANGE,
  INTENSITY_RANGE,
} from '../../src/document/limits';
import { setAspectRatio, setBackgroundColor } from '../../src/edits/canvas';
import { createCounterpart } from '../../src/edits/counterpart/createCounterpart';
import * as layerEdits from '../../src/edits/effectLayers';
import { duplicateFold } from '../../src/edits/foldCopy';
import * as curveEdits from '../../src/edits/foldCurve';
import { addCurve } from '../../src/edits/foldPlacement/addCurve';
import { addHorizon } from '../../src/edits/foldPlacement/addHorizon';
import { addRing } from '../../src/edits/foldPlacement/addRing';
import * as ringEdits from '../../src/edits/foldRing';
import * as foldEdits from '../../src/edits/folds';
import { addDrawnFold } from '../../src/edits/foldStroke';
import { mirrorFrame, resetFrame, rotateFrame } from '../../src/edits/frame';
import { setAreaShape, updateArea } from '../../src/edits/layerAreas';
import { rerollFlow, setBlendSetting } from '../../src/edits/meshBlend';
import { resampleGrid, resetMesh } from '../../src/edits/meshGrid';
import * as pointEdits from '../../src/edits/meshPoints';
import {
  toggleFoldPin,
  togglePointPin,
  updateMotion,
} from '../../src/edits/motion';
import * as paletteEdits from '../../src/edits/palette';
import { createLayout } from '../../src/edits/layouts/createLayout';
import { recolorDesign } from '../../src/edits/recolor/recolorDesign';
import { spreadColors } from '../../src/edits/spreadColors';
import { setPointColor } from '../../src/edits/pointColor';
import { createRemix } from '../../src/edits/remix';
import { shufflePalette } from '../../src/edits/shuffle';
import { assignPointSwatch } from '../../src/edits/swatches';
import { createVariation } from '../../src/edits/variation';
import { AREA_SHAPES } from '../../src/effects/layerArea';
import { EFFECT_TYPES, EFFECTS } from '../../src/effects/registry';
import { MOTION_STYLES } from '../../src/motion/registry';
import { createId } from '../../src/utils/id';
import { createRandomSource } from '../../src/utils/random';

// An argument that depends on the project is generated as a function of it.

const createItemArbitrary = getItems =>
  fc.nat().map(index => project => {
    const items = getItems(project);
    return items[index % items.length];
  });

const pointId = createItemArbitrary(({ points }) => points.map(({ id }) => id));
const foldId = createItemArbitrary(({ folds }) => folds.map(({ id }) => id));
const layerId = createItemArbitrary(({ effects }) =>
  effects.map(({ id }) => id),
);
const swatchIndex = createItemArbitrary(({ palette }) => [...palette.keys()]);
const newId = fc.constant(createId);
const random = fc.nat().map(seed => () => createRandomSource(seed));

const unit = fc.nat(1000).map(value => value / 1000);
const unclamped = unit.map(value => value * 4 - 1);
const position = fc.record({ x: unclamped, y: unclamped });
const gridSize = fc.integer(GRID_SIZE_RANGE);
const color = fc.record({
  r: unit,
  g: unit,
  b: unit,
  a: unit,
  space: fc.constantFrom('srgb', 'p3'),
});
const colorList = fc.array(color, { minLength: 1, maxLength: 40, size: 'max' });
const motion = fc.record({
  enabled: fc.boolean(),
  intensity: fc.integer(INTENSITY_RANGE),
  durationSec: fc.integer(DURATION_SEC_RANGE),
  style: fc.constantFrom(...MOTION_STYLES),
  seed: fc.nat(),
});
const parameterKey = fc.constantFrom(
  ...Object.values(EFFECTS).flatMap(({ parameters }) =>
    Object.keys(parameters),
  ),
);

/** Functions of the form `(project, ...parameters) => Project`. */
const EDITS = [
  [pointEdits.addPoint, position],
  [pointEdits.deletePoint, pointId],
  [pointEdits.movePoint, pointId, position],
  [setPointColor, pointId, color],
  [pointEdits.setPointInfluence, pointId, unclamped],
  [assignPointSwatch, pointId, swatchIndex],
  [resampleGrid, gridSize, gridSize],
  [resetMesh],
  [addCurve, newId],
  [addRing, newId],
  [addHorizon, newId],
  [addDrawnFold, newId, fc.array(position, { minLength: 2 })],
  [duplicateFold, foldId, newId],
  [foldEdits.deleteFold, foldId],
  [foldEdits.flipFold, foldId],
  [foldEdits.setFoldAmount, foldId, fc.constantFrom('fade', 'light'), unit],
  [curveEdits.moveCurve, foldId, position],
  [curveEdits.moveCurveHandle, foldId, fc.nat(4), position],
  [curveEdits.addCurveHandle, foldId, position],
  [curveEdits.deleteCurveHandle, foldId, fc.nat(4)],
  [ringEdits.moveRing, foldId, position],
  [ringEdits.resizeRing, foldId, position],
  [ringEdits.bendRing, foldId, position, position],
  [setBlendSetting, fc.constantFrom('flow', 'softness'), unit],
  [rerollFlow, fc.nat()],
  [setAspectRatio, fc.constantFrom(...ASPECT_RATIOS)],
  [setBackgroundColor, color],
  [mirrorFrame],
  [rotateFrame],
  [resetFrame],
  [paletteEdits.addSwatch],
  [paletteEdits.removeSwatch, swatchIndex],
  [paletteEdits.setSwatchColor, swatchIndex, color],
  [paletteEdits.toggleSwatchLock, swatchIndex],
  [spreadColors, colorList],
  [recolorDesign, colorList],
  [createLayout, random],
  [createCounterpart],
  [shufflePalette, random],
  [createVariation, random],
  [createRemix, random],
  [updateMotion, motion],
  [togglePointPin, pointId],
  [toggleFoldPin, foldId],
  [layerEdits.addLayer, fc.constantFrom(...EFFECT_TYPES), newId],
  [layerEdits.duplicateLayer, layerId, newId],
  [layerEdits.deleteLayer, layerId],
  [layerEdits.moveLayer, layerId, fc.integer({ min: -1, max: 12 })],
  [layerEdits.toggleLayerVisibility, layerId],
  [layerEdits.setLayerOpacity, layerId, unit],
  [layerEdits.setLayerParameter, layerId, parameterKey, unit],
  [layerEdits.resetLayer, layerId],
  [layerEdits.startLayerAnimation, layerId],
  [layerEdits.stopLayerAnimation, layerId],
  [setAreaShape, layerId, fc.constantFrom('whole', ...AREA_SHAPES)],
  [updateArea, layerId, fc.record({ center: position, size: unclamped })],
];

function createCallArbitrary(label, parameterArbitraries, applyEdit) {
  return fc.tuple(...parameterArbitraries).map(parameters => ({
    label,
    edit: project =>
      applyEdit(
        project,
        ...parameters.map(value =>
          typeof value === 'function' ? value(project) : value,
        ),
      ),
  }));
}

/** Generates `{ label, edit }` for every kind of edit that the Editor offers. */
export const editArbitrary = fc.oneof(
  ...EDITS.map(([applyEdit, ...parameters]) =>
    createCallArbitrary(applyEdit.name, parameters, applyEdit),
  ),
);
