import { setAspectRatio, setBackgroundColor } from '../../src/edits/canvas';
import { rerollFlow, setBlendSetting } from '../../src/edits/meshBlend';
import { resampleGrid, resetMesh } from '../../src/edits/meshGrid';
import {
  addPoint,
  deletePoint,
  findWidestGap,
  movePoint,
  setPointInfluence,
} from '../../src/edits/meshPoints';
import { setPointColor } from '../../src/edits/pointColor';
import { matchSwatch } from '../../src/edits/swatchMatch';
import { sampleMeshColors } from '../../src/render/sampleMeshColors';
import { createFlatProject, createProject } from '../support/projects';

const project = createProject();
const [point] = project.points;

test.each([
  ['movePoint', () => movePoint(project, point.id, point)],
  ['movePoint of an unknown id', () => movePoint(project, 'none', { x: 1 })],
  ['setPointInfluence', () => setPointInfluence(project, point.id, 1)],
  ['setPointColor', () => setPointColor(project, point.id, { ...point.color })],
  ['setBlendSetting', () => setBlendSetting(project, 'flow', project.flow)],
  ['resetMesh', () => resetMesh(project)],
  ['setAspectRatio', () => setAspectRatio(project, project.aspectRatio)],
  [
    'setBackgroundColor',
    () => setBackgroundColor(project, { ...project.backgroundColor }),
  ],
])('%s returns its input when nothing changes', (_name, applyEdit) => {
  expect(applyEdit()).toBe(project);
});

describe('editing a point', () => {
  test('a position is clamped to the canvas', () => {
    const moved = movePoint(project, point.id, { x: -0.4, y: 1.7 });
    expect(moved.points[0]).toMatchObject({ x: 0, y: 1 });
  });

  test('an omitted axis keeps its value', () => {
    const moved = movePoint(project, point.id, { x: 0.3 });
    expect(moved.points[0]).toMatchObject({ x: 0.3, y: point.y });
  });

  test('other points keep their identity', () => {
    const moved = movePoint(project, point.id, { x: 0.3 });
    expect(moved.points[1]).toBe(project.points[1]);
  });

  test('influence is clamped to its range', () => {
    expect(setPointInfluence(project, point.id, 0).points[0].influence).toBe(
      0.1,
    );
  });

  test('a custom colour joins the nearest swatch', () => {
    const color = { ...project.palette[4], g: project.palette[4].g + 0.02 };
    expect(setPointColor(project, point.id, color).points[0]).toMatchObject({
      color,
      swatchIndex: 4,
    });
  });
});

describe('adding and deleting', () => {
  test('a new point takes the swatch, tint or shade under it', () => {
    const position = { x: 0.3, y: 0.7 };
    const [color] = sampleMeshColors(project, [position]);
    expect(addPoint(project, position).points[9]).toMatchObject({
      ...position,
      ...matchSwatch(project.palette, color),
    });
  });

  test('a mesh of 36 points takes no more', () => {
    const fullProject = resampleGrid(project, 6, 6);
    expect(addPoint(fullProject, { x: 0.5, y: 0.5 })).toBe(fullProject);
  });

  test('deleting removes only the named point', () => {
    expect(deletePoint(project, point.id).points).toEqual(
      project.points.slice(1),
    );
  });

  test('a mesh of 4 points loses none', () => {
    const minimalProject = createFlatProject('#336699');
    expect(deletePoint(minimalProject, 'point-0')).toBe(minimalProject);
  });

  test('the widest gap between four corners is the centre', () => {
    expect(findWidestGap(createFlatProject('#336699'))).toEqual({
      x: 0.5,
      y: 0.5,
    });
  });
});

test('rerolling a mesh without flow turns flow on', () => {
  expect(rerollFlow({ ...project, flow: 0 }, 12).flow).toBeGreaterThan(0);
});
