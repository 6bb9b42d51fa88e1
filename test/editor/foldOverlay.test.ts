import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCurve, createRing } from '../support/folds';
import { closeToPosition } from '../support/positions';
import { createProject } from '../support/projects';
import { countGuideLines, renderWorkspace, settle } from './workspaceDriver';

const curve = createCurve([
  [0.1, 0.2],
  [0.9, 0.2],
]);
const horizon = createRing([0.5, 3.7], 3);
const project = createProject({ aspectRatio: '1:1', folds: [curve, horizon] });
let workspace;

const readFolds = () => workspace.editor.store.getState().project.folds;

function runAction(handleLabel, actionLabel) {
  const handle = screen.getByLabelText(handleLabel);
  const { name } = handle.props.accessibilityActions.find(
    action => (action.label ?? action.name) === actionLabel,
  );
  fireEvent(handle, 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
  settle();
}

function dragOnStage(start, ...offsets) {
  const touch = workspace.touchStage(start);
  offsets.forEach(([deltaX, deltaY]) => touch.moveBy(deltaX, deltaY));
  return touch;
}

beforeEach(() => {
  workspace = renderWorkspace(project);
  act(() => workspace.editor.selectMeshSection('folds'));
  settle();
});

describe('the lines along folds', () => {
  test('trace only the dragged fold, before it is selected too', () => {
    dragOnStage({ x: 0.5, y: 0.2 }, [0, 20]);
    settle();
    expect(countGuideLines()).toEqual({ dashed: 1, dotted: 0 });
  });

  test('trace every fold after an undo interrupts the drag', () => {
    dragOnStage({ x: 0.5, y: 0.2 }, [0, 20]);
    settle();
    act(() => workspace.editor.undo());
    settle();
    const { dashed, dotted } = countGuideLines();
    expect(dashed + dotted).toBe(2);
  });

  test('trace the others again after the drag', () => {
    dragOnStage({ x: 0.5, y: 0.2 }, [0, 20]).release();
    settle();
    expect(countGuideLines()).toEqual({ dashed: 1, dotted: 1 });
  });
});

describe('a screen reader', () => {
  test('moves a fold', () => {
    runAction('Curve 1', 'Move down');
    expect(readFolds()[0].handles).toEqual([
      closeToPosition(0.1, 0.24),
      closeToPosition(0.9, 0.24),
    ]);
  });

  test('selects a curve and bends it', () => {
    runAction('Curve 1', 'activate');
    runAction('Curve 1', 'Add a handle');
    runAction('Curve 1 handle 2', 'Move up');
    expect(readFolds()[0].handles).toEqual(
      curve.handles.toSpliced(1, 0, closeToPosition(0.5, 0.16)),
    );
  });

  test('rounds a horizon about its apex', () => {
    runAction('Ring 1', 'activate');
    runAction('Ring 1 size', 'Move down');
    const { center, radius } = readFolds()[1];
    expect(radius).toBeLessThan(2);
    expect(center.y - radius).toBeCloseTo(0.7);
  });
});

test('a drag on the line of a curve moves all of it', () => {
  dragOnStage({ x: 0.3, y: 0.2 }, [0, 60]).release();
  settle();
  const [start, end] = readFolds()[0].handles;
  expect(start.y).toBeGreaterThan(0.3);
  expect(end.y).toBe(start.y);
});

describe('drawing', () => {
  beforeEach(() => act(() => workspace.editor.setDrawingFold(true)));

  test('adds and selects a curve', () => {
    dragOnStage({ x: 0.1, y: 0.5 }, [5, 0], [100, 20], [200, 0]).release();
    settle();
    expect(screen.getByLabelText('Curve 2')).toBeChecked();
  });

  test('adds nothing when a second finger lands', () => {
    dragOnStage({ x: 0.1, y: 0.5 }, [5, 0], [200, 0]).addFinger();
    settle();
    expect(readFolds()).toEqual(project.folds);
  });
});
