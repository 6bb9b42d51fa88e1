import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createCurve, createRing } from '../support/folds';
import { createProject } from '../support/projects';
import {
  listDetectors,
  PHONE_SIZE,
  renderWorkspace,
  resizeStage,
  resizeWindow,
  settle,
  TABLET_SIZE,
  touchControl,
} from './workspaceDriver';

const project = createProject({
  folds: [
    createRing([0.5, 0.5], 0.2),
    createCurve([
      [0.1, 0.1],
      [0.9, 0.1],
    ]),
  ],
});
const [firstPoint, secondPoint] = project.points;
let workspace;

function touchSlider(label) {
  const detector = listDetectors().find(
    ({ props }) => props.children.props['aria-label'] === label,
  );
  return touchControl(detector, { x: 12, y: 22 });
}

describe('an interrupted drag', () => {
  beforeEach(() => {
    workspace = renderWorkspace(project);
  });

  test.each([
    ['the device turns', () => resizeWindow(TABLET_SIZE)],
    [
      'a banner shrinks the stage',
      () => resizeStage({ width: 390, height: 300 }),
    ],
  ])('leaves a point where it is shown when %s', (_name, interrupt) => {
    const touch = workspace.touchStage(firstPoint);
    touch.moveBy(60, 60);
    settle();
    const shownPoint = workspace.readShownProject().points[0];
    interrupt();
    touch.moveBy(150, 10);
    touch.release();
    settle();
    expect(shownPoint.x).toBeGreaterThan(0.3);
    expect(workspace.editor.store.getState().project.points[0]).toEqual(
      shownPoint,
    );
  });

  test('keeps Flow when the layout changes', () => {
    act(() => workspace.editor.selectMeshSection('blend'));
    touchSlider('Flow').moveBy(95);
    settle();
    resizeWindow(TABLET_SIZE);
    expect(screen.getByLabelText('Flow')).toHaveAccessibilityValue({
      text: '95%',
    });
  });

  test.each([
    ['another point', secondPoint.id],
    ['nothing', null],
  ])(
    'gives Influence to its own point when %s is selected',
    (_name, pointId) => {
      act(() => workspace.editor.selectPoint(firstPoint.id));
      const touch = touchSlider('Influence');
      touch.moveBy(100);
      settle();
      act(() => workspace.editor.selectPoint(pointId));
      touch.moveBy(10);
      touch.release();
      settle();
      const { points } = workspace.editor.store.getState().project;
      expect(points).toEqual(
        project.points.with(0, { ...firstPoint, influence: 2 }),
      );
    },
  );

  test.each([
    ['another fold is selected', () => workspace.editor.selectFold('curve')],
    ['the selection clears', () => workspace.editor.selectFold(null)],
    ['the device turns', () => resizeWindow(TABLET_SIZE)],
  ])('gives Shadow to its own fold when %s', (_name, interrupt) => {
    act(() => workspace.editor.selectMeshSection('folds'));
    act(() => workspace.editor.selectFold('ring'));
    const touch = touchSlider('Shadow');
    touch.moveBy(80);
    settle();
    act(interrupt);
    touch.moveBy(10);
    touch.release();
    settle();
    const { folds } = workspace.editor.store.getState().project;
    expect(folds.map(({ shadow }) => shadow)).toEqual([0.8, 0]);
  });

  test("is committed before a screen reader's press reads the project", () => {
    act(() => workspace.editor.selectTool('colors'));
    workspace.touchStage(firstPoint).moveBy(60, 60);
    settle();
    const { x, y } = workspace.readShownProject().points[0];
    fireEvent.press(screen.getByLabelText('Shuffle palette'), {
      nativeEvent: {},
    });
    expect(workspace.editor.store.getState().project.points[0]).toMatchObject({
      x,
      y,
    });
  });

  test('moves nothing when it was only the start of a pinch', () => {
    const touch = workspace.touchStage(firstPoint);
    touch.moveBy(8);
    touch.addFinger();
    touch.moveBy(80);
    settle();
    expect(workspace.readShownProject()).toEqual(project);
  });
});

/** Each takes any natural number, and must leave the shown project as it is. */
const INTERRUPTIONS = {
  resizeWindow: choice => resizeWindow([PHONE_SIZE, TABLET_SIZE][choice % 2]),
  resizeStage: choice => resizeStage({ width: 390, height: 300 + choice }),
  selectTool: choice =>
    workspace.editor.selectTool(['mesh', 'mesh', 'motion'][choice % 3]),
  selectSection: choice =>
    workspace.editor.selectMeshSection(
      ['points', 'folds', 'blend'][choice % 3],
    ),
  selectPoint: choice =>
    workspace.editor.selectPoint(project.points[choice % 10]?.id ?? null),
  selectFold: choice =>
    workspace.editor.selectFold(project.folds[choice % 3]?.id ?? null),
  togglePicker: () =>
    screen
      .queryAllByLabelText(/^(Custom colour|Done)/)
      .forEach(button => fireEvent.press(button, { nativeEvent: {} })),
};

const stepArbitrary = fc.record({
  controlChoice: fc.nat(20),
  distance: fc.integer({ min: 5, max: 100 }),
  isReleased: fc.boolean(),
  /** False leaves the UI thread's calls queued, as a busy JS thread does. */
  isDelivered: fc.boolean(),
  interruption: fc.constantFrom('undo', ...Object.keys(INTERRUPTIONS)),
  choice: fc.nat(100),
});

function dragControl(touches, { controlChoice, distance, choice, isReleased }) {
  const detectors = listDetectors();
  const detector = detectors[controlChoice % detectors.length];
  const touch =
    touches.get(detector) ??
    (detector === detectors[0]
      ? workspace.touchStage(workspace.readShownProject().points[choice % 9])
      : touchControl(detector, { x: 12, y: 22 }));
  touches.set(detector, touch);
  touch.moveBy(distance, distance / 2);
  if (isReleased) {
    touch.release();
    touches.delete(detector);
  }
}

function applyInterruption({ interruption, choice, isDelivered }) {
  if (isDelivered) {
    settle();
  }
  const shownProject = workspace.readShownProject();
  act(() => (INTERRUPTIONS[interruption] ?? workspace.editor.undo)(choice));
  settle();
  if (isDelivered && interruption !== 'undo') {
    expect(workspace.readShownProject()).toEqual(shownProject);
  }
}

function expectReadoutsToShowCommittedValues() {
  for (const readout of screen.queryAllByLabelText(/^Type /)) {
    const [, label, text] = /^Type (.*), (.*)$/.exec(
      readout.props.accessibilityLabel,
    );
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text });
  }
}

test('the canvas, the controls and the database agree after any interleaving', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 25,
    maxLength: 25,
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      workspace = renderWorkspace(project);
      const touches = new Map();
      for (const step of steps) {
        dragControl(touches, step);
        applyInterruption(step);
        if (
          ![...touches.keys()].some(detector =>
            listDetectors().includes(detector),
          )
        ) {
          expect(workspace.readShownProject()).toEqual(
            workspace.editor.store.getState().project,
          );
          expectReadoutsToShowCommittedValues();
        }
      }
      const shownProject = workspace.readShownProject();
      expect(await workspace.close()).toEqual(shownProject);
    }),
    { seed: 13, numRuns: 8, endOnFailure: true },
  );
});
