import { getColorDistance } from '../../src/color/distance';
import { parseHexColor } from '../../src/color/hex';
import { getPointsInsideRing } from '../../src/composition/foldEdge';
import { addRing } from '../../src/edits/foldPlacement/addRing';
import { isFreeForm, resampleGrid, resetMesh } from '../../src/edits/meshGrid';
import {
  addPoint,
  deletePoint,
  movePoint,
  setPointInfluence,
} from '../../src/edits/meshPoints';
import { sampleMeshColors } from '../../src/render/sampleMeshColors';
import { createRing } from '../support/folds';
import { createFlatProject, createProject } from '../support/projects';

const project = createProject();
const [point] = project.points;
const pinnedProject = {
  ...project,
  points: project.points.with(0, { ...point, pinned: true }),
};

describe('the grid', () => {
  test('a new size has that many columns and rows', () => {
    const { points } = resampleGrid(project, 5, 2);
    expect(new Set(points.map(({ x }) => x)).size).toBe(5);
    expect(new Set(points.map(({ y }) => y)).size).toBe(2);
  });

  test('a finer grid keeps the colours at the old points', () => {
    const colors = sampleMeshColors(
      resampleGrid(project, 5, 5),
      project.points,
    );
    project.points.forEach(({ color }, index) => {
      for (const channel of ['r', 'g', 'b']) {
        expect(colors[index][channel]).toBeCloseTo(color[channel], 1);
      }
    });
  });

  test('resampling keeps translucency', () => {
    const translucent = createFlatProject(parseHexColor('#FF000080'));
    expect(resampleGrid(translucent, 3, 3).points[4].color.a).toBeCloseTo(
      0.5,
      1,
    );
  });

  test('reset reverses moves, influence and added points', () => {
    const moved = movePoint(project, point.id, { x: 0.7, y: 0.7 });
    const weighted = setPointInfluence(moved, point.id, 2);
    expect(resetMesh(addPoint(weighted, { x: 0.3, y: 0.3 }))).toEqual(project);
  });

  test.each([
    [
      'are listed in another order',
      { ...project, points: [...project.points].reverse() },
    ],
    [
      'include a replacement',
      addPoint(deletePoint(project, project.points[6].id), project.points[6]),
    ],
  ])('reset moves no colour to another cell when the points %s', (_, mesh) => {
    const { color } = resetMesh(mesh).points[8];
    expect(getColorDistance(color, project.points[8].color)).toBeLessThan(0.01);
  });

  test('reset refills a grid that lost a point', () => {
    expect(resetMesh(deletePoint(project, point.id)).points).toHaveLength(9);
  });

  test('a new size pins the point nearest to each old pin', () => {
    const { points } = resampleGrid(pinnedProject, 4, 4);
    expect(points.filter(({ pinned }) => pinned)).toEqual([points[0]]);
  });

  test('the current size refills a grid that lost a point', () => {
    expect(
      resampleGrid(deletePoint(project, point.id), 3, 3).points,
    ).toHaveLength(9);
  });

  test.each([5, 9])(
    'reset keeps colours and pins after %i points left their cells',
    movedCount => {
      const moved = project.points
        .slice(0, movedCount)
        .reduce(
          (mesh, { id, x, y }) =>
            movePoint(mesh, id, { x: 0.95 - x, y: (y + 0.45) % 1 }),
          pinnedProject,
        );
      expect(resetMesh(moved)).toEqual(pinnedProject);
    },
  );

  test('reset keeps the remaining points of a grid that lost one', () => {
    const moved = movePoint(pinnedProject, point.id, { x: 0.4, y: 0.2 });
    const { points } = resetMesh(deletePoint(moved, project.points[7].id));
    expect(points.toSpliced(7, 1)).toEqual(
      pinnedProject.points.toSpliced(7, 1),
    );
  });

  test("reset moves a preset's points to their nearest cells", () => {
    const points = project.points
      .map(original => ({ ...original, x: original.x + 0.05 }))
      .reverse();
    const preset = { ...project, sourcePresetId: 'preset', points };
    expect(resetMesh(preset).points).toEqual(project.points);
  });

  test.each([
    ['reset', mesh => resetMesh(deletePoint(mesh, point.id))],
    ['a new size', mesh => resampleGrid(mesh, 4, 5)],
  ])('%s keeps the folds', (_name, applyEdit) => {
    const folds = [createRing([0.5, 0.5], 0.3)];
    expect(applyEdit({ ...project, folds }).folds).toBe(folds);
  });
});

describe('the grid around a ring', () => {
  const orb = addRing(project, 'orb');
  const getRingPoints = ({ folds, points }) =>
    getPointsInsideRing(folds[0], points, 4 / 5);

  test.each([
    ['reset', mesh => resetMesh(movePoint(mesh, point.id, { x: 0 }))],
    ['a coarser size', mesh => resampleGrid(mesh, 2, 2)],
    ['a finer size', mesh => resampleGrid(mesh, 6, 6)],
  ])("%s keeps an orb's points", (_name, applyEdit) => {
    expect(getRingPoints(orb)).toHaveLength(3);
    expect(getRingPoints(applyEdit(orb))).toEqual(getRingPoints(orb));
  });

  test('a horizon below every cell keeps its points', () => {
    const horizon = {
      ...addPoint(project, { x: 0.5, y: 1 }),
      folds: [createRing([0.5, 1.75], 1)],
    };
    expect(getRingPoints(resetMesh(horizon))).toEqual([horizon.points[9]]);
  });

  test('a new size is not free-form', () => {
    expect(isFreeForm(resampleGrid(orb, 4, 4))).toBe(false);
  });

  test.each([
    [36, 6, createRing([0.5, 0.5], 0.05)],
    [4, 2, createRing([0.1, 0.1], 0.05)],
  ])('the mesh has %i points at size %i', (expectedCount, size, ring) => {
    const mesh = { ...deletePoint(project, point.id), folds: [ring] };
    expect(resampleGrid(mesh, size, size).points).toHaveLength(expectedCount);
  });
});
