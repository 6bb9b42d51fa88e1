import { createExportForm } from '../../src/export/exportForm';
import { createExportSession } from '../../src/export/exportSession';
import { createExportFixture, createLoopProject, createPlan } from './support';

const project = createLoopProject();

async function getStateOnReopening(currentProject, fixtureOptions = {}) {
  const { services } = createExportFixture(fixtureOptions);
  const session = createExportSession(services, createExportForm('png', 1080));
  await session.startExport(project, [createPlan('png', { project })]);
  session.discardStaleResult(currentProject);
  return session.job.store.getState().state;
}

test.each([
  ['nothing', {}],
  ['a rename', { name: 'Dawn' }],
  ['a save', { updatedAt: '2030-01-01T00:00:00.000Z' }],
])('a finished export stays on offer after %s', async (_name, changes) => {
  expect(await getStateOnReopening({ ...project, ...changes })).toBe('done');
});

test.each([
  { flow: 0.123 },
  { points: project.points.slice(1) },
  { motion: { ...project.motion, intensity: 3 } },
])('a finished export is withdrawn after edit %#', async changes => {
  expect(await getStateOnReopening({ ...project, ...changes })).toBe('idle');
});

test('a failure is not shown again', async () => {
  expect(await getStateOnReopening(project, { capacityByteCount: 0 })).toBe(
    'idle',
  );
});
