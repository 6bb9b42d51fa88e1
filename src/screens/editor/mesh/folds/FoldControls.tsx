import { UNIT_RANGE } from '../../../../document/limits';
import type { Fold } from '../../../../document/types';
import { duplicateFold } from '../../../../edits/foldCopy';
import {
  flipFold,
  setFoldAmount,
  type FoldAmount,
} from '../../../../edits/folds';
import { formatPercent } from '../../../../utils/format';
import { ControlGrid } from '../../ControlGrid';
import { useEditor } from '../../editorContext';
import { EditSliderRow } from '../../EditSliderRow';
import { ActionRow, type Action } from '../../ActionRow';
import { useFoldActions } from './useFoldActions';

const AMOUNTS: { amount: FoldAmount; label: string }[] = [
  { amount: 'sharpness', label: 'Sharpness' },
  { amount: 'fade', label: 'Fade' },
  { amount: 'shadow', label: 'Shadow' },
  { amount: 'light', label: 'Light' },
];

interface FoldControlsProps {
  fold: Fold;
  /** Omitted where the panel shows the new folds itself. */
  onAdd?: () => void;
}

export function FoldControls({ fold, onAdd }: FoldControlsProps) {
  const { applyEdit } = useEditor();
  const { addAndSelectFold, deleteSelectedFold } = useFoldActions();

  const actions: Action[] = [
    {
      icon: 'contrast-outline',
      label: 'Flip side',
      isRepeatable: true,
      onPress: () =>
        applyEdit('Flip side', project => flipFold(project, fold.id)),
    },
    {
      icon: 'copy-outline',
      label: 'Duplicate',
      accessibilityLabel: 'Duplicate fold',
      onPress: () =>
        addAndSelectFold('Duplicate fold', (project, copyId) =>
          duplicateFold(project, fold.id, copyId),
        ),
    },
    {
      icon: 'trash-outline',
      label: 'Delete',
      accessibilityLabel: 'Delete fold',
      onPress: deleteSelectedFold,
    },
  ];
  if (onAdd) {
    actions.unshift({
      icon: 'add',
      label: 'Add',
      accessibilityLabel: 'Add fold',
      onPress: onAdd,
    });
  }

  return (
    <>
      <ActionRow actions={actions} hasIcons={!onAdd} />
      <ControlGrid minCellWidth={130} maxColumnCount={2}>
        {AMOUNTS.map(({ amount, label }) => (
          <EditSliderRow
            key={amount}
            label={label}
            value={fold[amount]}
            range={UNIT_RANGE}
            step={0.01}
            formatValue={formatPercent}
            createEdit={value => project =>
              setFoldAmount(project, fold.id, amount, value)
            }
          />
        ))}
      </ControlGrid>
    </>
  );
}
