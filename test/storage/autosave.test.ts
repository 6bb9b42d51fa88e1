import { StorageFullError } from '../../src/services/fileStore';
import { createAutosave } from '../../src/storage/autosave';
import {
  listDraftIds,
  loadLatestProject,
  recoverDrafts,
} from '../../src/storage/projectDrafts';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';
import { createProject } from '../support/projects';

const project = createProject({
  flow: 0.1,
  updatedAt: '2029-01-01T00:00:00.000Z',
});
const editedProject = { ...project, flow: 0.9 };
const diskFullError = new StorageFullError('SQLITE_FULL');

function createFixture() {
  const keyValueStore = createMemoryKeyValueStore();
  const projects = createMemoryProjectRepository();
  const storage = { projects, keyValueStore };
  return {
    storage,
    put: jest.spyOn(projects, 'put'),
    autosave: createAutosave(storage),
    readStoredFlow: async () => (await projects.get(project.id))?.flow,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2030-01-01T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('timing', () => {
  test('one write is issued 800 ms after the last edit', async () => {
    const { autosave, put } = createFixture();
    autosave.scheduleSave(project);
    await jest.advanceTimersByTimeAsync(500);
    autosave.scheduleSave(editedProject);
    await jest.runAllTimersAsync();
    expect(put.mock.calls).toEqual([
      [{ ...editedProject, updatedAt: '2030-01-01T00:00:01.300Z' }],
    ]);
  });

  test('flush issues the write synchronously', () => {
    const { autosave, put } = createFixture();
    autosave.scheduleSave(project);
    void autosave.flush();
    expect(put).toHaveBeenCalledTimes(1);
  });

  test('flush without an edit writes nothing', async () => {
    const { autosave, put } = createFixture();
    await autosave.flush();
    expect(put).not.toHaveBeenCalled();
  });

  test('concurrent flushes share one write', async () => {
    const { autosave, put } = createFixture();
    autosave.scheduleSave(project);
    await Promise.all([autosave.flush(), autosave.flush()]);
    expect(put).toHaveBeenCalledTimes(1);
  });

  test('an edit made during a write is saved after it', async () => {
    const { autosave, readStoredFlow } = createFixture();
    autosave.scheduleSave(project);
    void autosave.flush();
    autosave.scheduleSave(editedProject);
    await jest.runAllTimersAsync();
    expect(await readStoredFlow()).toBe(editedProject.flow);
  });
});

test('an invalid edit is reported and keeps the last save', async () => {
  const { autosave, storage, readStoredFlow } = createFixture();
  await storage.projects.put(project);

  autosave.scheduleSave({ ...project, flow: NaN });
  await autosave.close();

  expect(autosave.status.getState().errorMessage).toContain('“flow”');
  expect(await readStoredFlow()).toBe(project.flow);
});

describe('after a failed write', () => {
  async function createFailedFixture() {
    const fixture = createFixture();
    fixture.put.mockRejectedValueOnce(diskFullError);
    fixture.autosave.scheduleSave(project);
    await fixture.autosave.flush();
    return fixture;
  }

  test('the status names the cause', async () => {
    const { autosave } = await createFailedFixture();
    expect(autosave.status.getState().errorMessage).toContain('out of storage');
  });

  test('the next edit is written', async () => {
    const { autosave, readStoredFlow } = await createFailedFixture();
    autosave.scheduleSave(editedProject);
    await jest.advanceTimersByTimeAsync(800);
    expect(await readStoredFlow()).toBe(editedProject.flow);
  });

  test('the write is retried without an edit', async () => {
    const { readStoredFlow } = await createFailedFixture();
    await jest.runAllTimersAsync();
    expect(await readStoredFlow()).toBe(project.flow);
  });

  test('a successful retry clears the status', async () => {
    const { autosave } = await createFailedFixture();
    await autosave.flush();
    expect(autosave.status.getState().errorMessage).toBeNull();
  });

  test('discarded changes are neither retried nor recovered', async () => {
    const { autosave, storage, readStoredFlow } = await createFailedFixture();
    autosave.discardChanges();
    await jest.runAllTimersAsync();
    await recoverDrafts(storage);
    expect(await readStoredFlow()).toBeUndefined();
  });

  test('closing stops the retries', async () => {
    const { autosave, put } = await createFailedFixture();
    put.mockRejectedValue(diskFullError);
    await autosave.close();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reopening loads the unsaved project', async () => {
    const { storage } = await createFailedFixture();
    expect(await loadLatestProject(storage, project.id)).toMatchObject({
      project: { points: project.points },
      isSaved: false,
    });
  });
});

describe('leaving while a write hangs', () => {
  async function leaveWithHangingWrite({ autosave, put }) {
    put.mockReturnValue(new Promise(() => {}));
    autosave.scheduleSave(editedProject);
    const canLeave = autosave.flushBeforeLeaving();
    await jest.advanceTimersByTimeAsync(200);
    return canLeave;
  }

  test('is allowed after 200 ms when the draft holds the edit', async () => {
    expect(await leaveWithHangingWrite(createFixture())).toBe(true);
  });

  test('is refused, with a cause, when the draft could not be stored', async () => {
    const fixture = createFixture();
    fixture.storage.keyValueStore.setItem = () => {
      throw diskFullError;
    };

    expect(await leaveWithHangingWrite(fixture)).toBe(false);
    expect(fixture.autosave.status.getState().errorMessage).toContain(
      'longer than usual',
    );
  });

  test('is refused when the previous write failed', async () => {
    const fixture = createFixture();
    fixture.put.mockRejectedValueOnce(diskFullError);
    fixture.autosave.scheduleSave(project);
    await fixture.autosave.flush();

    expect(await leaveWithHangingWrite(fixture)).toBe(false);
  });
});

describe('drafts', () => {
  test('an edit inside the autosave delay is recovered at launch', async () => {
    const { autosave, storage, readStoredFlow } = createFixture();
    await storage.projects.put(project);
    autosave.scheduleSave(editedProject);
    await recoverDrafts(storage);
    expect(await readStoredFlow()).toBe(editedProject.flow);
  });

  test('a saved project leaves no draft', async () => {
    const { autosave, storage } = createFixture();
    autosave.scheduleSave(project);
    await autosave.flush();
    expect(listDraftIds(storage.keyValueStore)).toEqual([]);
  });

  test('a draft does not replace a newer row', async () => {
    const { autosave, storage, readStoredFlow } = createFixture();
    autosave.scheduleSave(editedProject);
    await storage.projects.put({
      ...project,
      updatedAt: '2031-01-01T00:00:00.000Z',
    });
    await recoverDrafts(storage);
    expect(await readStoredFlow()).toBe(project.flow);
  });

  test('a draft outlives a failed recovery', async () => {
    const { autosave, storage, put } = createFixture();
    autosave.scheduleSave(project);
    put.mockRejectedValue(diskFullError);
    await recoverDrafts(storage);
    expect(listDraftIds(storage.keyValueStore)).toEqual([project.id]);
  });

  test.each(['{"id": {"points": 3}}', '{"id', 'null'])(
    'damaged drafts %p write nothing',
    async json => {
      const { storage, put } = createFixture();
      storage.keyValueStore.setItem('projectDrafts', json);
      await recoverDrafts(storage);
      expect(put).not.toHaveBeenCalled();
    },
  );

  test('a draft of a newer schema version is left untouched', async () => {
    const { storage } = createFixture();
    const json = JSON.stringify({ id: { ...project, schemaVersion: 99 } });
    storage.keyValueStore.setItem('projectDrafts', json);
    await recoverDrafts(storage);
    expect(storage.keyValueStore.getItem('projectDrafts')).toBe(json);
  });

  test('a failing key-value store does not stop autosave', async () => {
    const { autosave, storage, readStoredFlow } = createFixture();
    storage.keyValueStore.setItem = () => {
      throw diskFullError;
    };
    autosave.scheduleSave(project);
    await jest.runAllTimersAsync();
    expect(await readStoredFlow()).toBe(project.flow);
  });
});
