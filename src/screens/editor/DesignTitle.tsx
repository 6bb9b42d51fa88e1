import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NameText } from '../../components/NameText';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/Sheet';
import { getDisplayName } from '../../document/projectName';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { RenameForm } from '../gallery/RenameForm';
import { useRenameDraft } from '../gallery/useRenameDraft';
import { useEditor, useEditorState } from './editorContext';

interface RenameSheetProps {
  currentName: string;
  onClose: () => void;
}

function RenameSheet({ currentName, onClose }: RenameSheetProps) {
  const { applyEdit } = useEditor();
  const { formProps, requestClose } = useRenameDraft(currentName, onClose);

  const saveName = (name: string) => {
    applyEdit('Rename', project =>
      name === project.name ? project : { ...project, name },
    );
    onClose();
  };

  return (
    <Sheet title="Rename" onClose={requestClose}>
      <RenameForm {...formProps} onSave={saveName} onCancel={onClose} />
    </Sheet>
  );
}

/** The design's name, which a tap edits. An open sheet outlasts a resize that sets `isHidden`. */
export function DesignTitle({ isHidden }: { isHidden: boolean }) {
  const name = useEditorState(state => getDisplayName(state.project.name));
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      {!isHidden && (
        <PressableScale
          aria-label={`Rename, ${name}`}
          onPress={() => setIsRenaming(true)}
          style={styles.title}
        >
          <NameText
            name={name}
            role="heading"
            variant="heading"
            color="onStage"
            isCompact
          />
        </PressableScale>
      )}
      {isRenaming && (
        <RenameSheet currentName={name} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    // The name may use the blank margins of the buttons beside it.
    marginHorizontal: -SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
