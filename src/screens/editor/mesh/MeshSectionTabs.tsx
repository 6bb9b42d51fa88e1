import { formatCount } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import type { MeshSection } from '../editorStore';
import { SectionTabs, type SectionTab } from '../SectionTabs';

const TABS: SectionTab<MeshSection>[] = [
  { section: 'points', label: 'Points' },
  { section: 'folds', label: 'Folds' },
  { section: 'blend', label: 'Blend' },
];

export function MeshSectionTabs() {
  const { selectMeshSection } = useEditor();
  const activeSection = useEditorState(state => state.meshSection);
  const countText = useEditorState(({ project, meshSection }) =>
    meshSection === 'folds'
      ? formatCount(project.folds.length, 'fold')
      : formatCount(project.points.length, 'point'),
  );

  return (
    <SectionTabs
      label="Mesh sections"
      tabs={TABS}
      activeSection={activeSection}
      onSelect={selectMeshSection}
      statusText={countText}
    />
  );
}
