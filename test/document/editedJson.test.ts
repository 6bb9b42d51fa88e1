import { readDocument } from '../../src/document/archive';
import { DEFAULT_SOFTNESS } from '../../src/document/schema';
import { createDocument } from '../support/archives';
import { expectImportOf, expectRefusal, replaceField } from './expectations';
import project from './fixtures/project-v2.json';

const createEditedDocument = (path, value) =>
  createDocument(replaceField(project, path, value));

async function openEditedProject(path, value) {
  return (await readDocument(createEditedDocument(path, value))).project;
}

test('absent optional fields take their defaults', async () => {
  const fields = {
    ...project,
    flow: undefined,
    flowSeed: undefined,
    softness: undefined,
  };
  await expectImportOf(createDocument(fields), {
    ...project,
    flow: 0,
    flowSeed: 0,
    softness: DEFAULT_SOFTNESS,
  });
});

test("a fold's absent settings take their defaults", async () => {
  const ring = { id: 'r', shape: 'ring', center: { x: 0, y: 2 }, radius: 1 };

  expect((await openEditedProject('folds', [ring])).folds).toEqual([
    {
      ...ring,
      sharpness: 1,
      fade: 0,
      shadow: 0,
      light: 0,
      flipped: false,
      pinned: false,
    },
  ]);
});

test.each([
  'id',
  'createdAt',
  'updatedAt',
  'thumbnailPath',
  'sourcePresetId',
  'effects.0.params',
])('%s may be left out', async path => {
  await expectImportOf(createEditedDocument(path, undefined), project);
});

test.each([undefined, null])('the name %s is read as empty', async name => {
  await expectImportOf(createEditedDocument('name', name), {
    ...project,
    name: '',
  });
});

test('unknown fields are ignored', async () => {
  await expectImportOf(createEditedDocument('points.0.note', 'sun'), project);
});

test('a thumbnail path in a document is not used', async () => {
  await expectImportOf(
    createEditedDocument('thumbnailPath', '../huefold.sqlite'),
    project,
  );
});

test.each([
  [1.4, 1],
  [-0.2, 0],
])('the coordinate %d is clamped to %d', async (x, expectedX) => {
  const { points } = await openEditedProject('points.0.x', x);
  expect(points[0].x).toBe(expectedX);
});

test.each(['points', 'folds', 'effects'])(
  'a copied item of %s gets its own id',
  async key => {
    const firstId = project[key][0].id;
    const [first, second] = (await openEditedProject(`${key}.1.id`, firstId))[
      key
    ];

    expect(first).toEqual(project[key][0]);
    expect(second.id).not.toBe(firstId);
    expect(second).toEqual({ ...project[key][1], id: second.id });
  },
);

test('a point whose swatch was deleted keeps its colour and loses the index', async () => {
  const { points } = await openEditedProject('palette', [project.palette[0]]);
  expect(points[1]).toEqual({ ...project.points[1], swatchIndex: undefined });
});

test("an empty palette takes the points' distinct colours", async () => {
  const colors = project.points.slice(0, 2).map(point => point.color);
  const points = project.points.map((point, index) => ({
    ...point,
    color: colors[index % 2],
  }));

  const opened = await readDocument(
    createDocument({ ...project, points, palette: [] }),
  );

  expect(opened.project.palette).toEqual(colors);
});

test('layers are sorted by order, not by position in the file', async () => {
  const { effects } = await openEditedProject('effects.0.order', 5);
  expect(effects.map(layer => layer.type)).toEqual(['grain', 'blur']);
});

test.each([
  [
    'points.2.influence',
    7,
    '“influence” of point 3 must be at most 2, but is 7.',
  ],
  [
    'points.0.color.r',
    255,
    '“color.r” of point 1 must be at most 1, but is 255.',
  ],
  [
    'points.1.x',
    '0.5',
    '“x” of point 2 must be a number, but is the text “0.5”.',
  ],
  ['points.3', null, 'point 4 must be a set of fields, but is null.'],
  [
    'points',
    project.points.slice(1),
    '“points” must list at least 4, but lists 3.',
  ],
  [
    'effects',
    Array(13).fill(project.effects[0]),
    '“effects” must list at most 12, but lists 13.',
  ],
  [
    'palette.1.space',
    'cmyk',
    '“space” of swatch 2 must be one of srgb, p3, but is the text “cmyk”.',
  ],
  [
    'effects.1.visible',
    1,
    '“visible” of effect 2 must be true or false, but is 1.',
  ],
  [
    'aspectRatio',
    '2:1',
    '“aspectRatio” must be one of 1:1, 4:5, 9:16, 3:4, 16:9, 21:9,',
  ],
  [
    'motion.durationSec',
    1,
    '“motion.durationSec” must be at least 2, but is 1.',
  ],
  [
    'motion.intensity',
    0.5,
    '“motion.intensity” must be a whole number, but is 0.5.',
  ],
  ['motion', undefined, '“motion” is missing.'],
  [
    'schemaVersion',
    '1',
    '“schemaVersion” must be one of 1, 2, but is the text “1”.',
  ],
  ['schemaVersion', 0, '“schemaVersion” must be one of 1, 2, but is 0.'],
  ['schemaVersion', undefined, '“schemaVersion” is missing.'],
  [
    'folds',
    Array(7).fill(project.folds[0]),
    '“folds” must list at most 6, but lists 7.',
  ],
  ['folds.1', 4, 'fold 2 must be a set of fields, but is 4.'],
  [
    'folds.0.shape',
    'line',
    '“shape” of fold 1 must be one of curve, ring, but is the text “line”.',
  ],
  ['folds.0.shape', undefined, '“shape” of fold 1 is missing.'],
  ['folds.0.shadow', 60, '“shadow” of fold 1 must be at most 1, but is 60.'],
  [
    'folds.0.handles',
    [{ x: 0, y: 0 }],
    '“handles” of fold 1 must list at least 2, but lists 1.',
  ],
  [
    'folds.0.handles.2.y',
    640,
    '“y” of handle 3 of fold 1 must be at most 11, but is 640.',
  ],
  ['folds.1.radius', 0, '“radius” of fold 2 must be at least 0.01, but is 0.'],
  ['folds.1.center.x', undefined, '“center.x” of fold 2 is missing.'],
  [
    'frame.fit',
    'fill',
    '“frame.fit” must be one of stretch, cover, contain, but is the text “fill”.',
  ],
  [
    'frame.aspect',
    '16:9',
    '“frame.aspect” must be a number, but is the text “16:9”.',
  ],
  ['frame.scale', 0, '“frame.scale” must be at least 0.25, but is 0.'],
  [
    'effects.1.area.shape',
    'star',
    '“area.shape” of effect 2 must be one of half, band, circle,',
  ],
  [
    'effects.1.area.feather',
    -1,
    '“area.feather” of effect 2 must be at least 0, but is -1.',
  ],
  [
    'motion.colorShift',
    50,
    '“motion.colorShift” must be at most 1, but is 50.',
  ],
])('a wrong %s is named in the message', async (path, value, cause) => {
  await expectRefusal(
    createEditedDocument(path, value),
    `In project.json, ${cause}`,
  );
});
