import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import { getPresets } from '../../src/presets/catalog';
import { getFoldTargets } from '../../src/screens/editor/mesh/folds/foldHandleLayout';
import {
  createStageMapping,
  getHandlePosition,
  isHandleDocked,
} from '../../src/screens/editor/stage/stageMapping';
import { getFitRect } from '../../src/screens/editor/stage/viewport';
import { getDistance } from '../../src/utils/geometry';

/** The editor's stage in a 320x568 window, in points. */
const STAGE_SIZE = { width: 320, height: 250 };
/** The diameter of a point's handle, and of the handle that moves a fold. */
const DISC_SIZE = 24;
/** The diameter of a handle that shapes a fold. */
const KNOB_SIZE = 16;

/** Returns the lists of handles that show together: the points', and the folds' with each fold selected. */
function listHandleSets(project) {
  const fitRect = getFitRect(
    ASPECT_RATIO_VALUES[project.aspectRatio],
    STAGE_SIZE,
  );
  const mapping = createStageMapping(project, fitRect, STAGE_SIZE);
  const createHandle = (target, diameter) => ({
    ...getHandlePosition(target, mapping),
    id: target.id,
    diameter,
    isDocked: isHandleDocked(target, mapping),
  });
  const foldTargets = project.folds.map(fold =>
    getFoldTargets(project, fold, mapping),
  );
  const moveHandles = foldTargets.map(([body]) =>
    createHandle(body, DISC_SIZE),
  );
  return [
    project.points.map(point => createHandle(point, DISC_SIZE)),
    ...foldTargets.map(([, ...knobs]) => [
      ...moveHandles,
      ...knobs.map(knob => createHandle(knob, KNOB_SIZE)),
    ]),
  ];
}

function listOverlaps(handles) {
  return handles.flatMap((first, index) =>
    handles
      .slice(index + 1)
      .filter(
        second =>
          getDistance(first, second) < (first.diameter + second.diameter) / 2,
      )
      .map(second => `${first.id} overlaps ${second.id}`),
  );
}

function listDockedIds(handles) {
  return handles.filter(handle => handle.isDocked).map(handle => handle.id);
}

/** Returns one line for each preset in which `listFaults` finds any. */
function describeFaults(listFaults) {
  return getPresets().flatMap(({ name, projectTemplate }) => {
    const faults = new Set(listHandleSets(projectTemplate).flatMap(listFaults));
    return faults.size > 0 ? [`${name}: ${[...faults].join(', ')}`] : [];
  });
}

describe('on a 320 pt phone', () => {
  test('no two handles of a preset overlap', () => {
    expect(describeFaults(listOverlaps)).toEqual([]);
  });

  test('no handle of a preset is docked at the edge of the stage', () => {
    expect(describeFaults(listDockedIds)).toEqual([]);
  });
});
