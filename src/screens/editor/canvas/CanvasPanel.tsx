import { useState } from 'react';
import { useEditor, useEditorState } from '../editorContext';
import type { CanvasSection } from '../editorStore';
import { SectionTabs, type SectionTab } from '../SectionTabs';
import { BackgroundColorPage, BackgroundSection } from './BackgroundSection';
import { ReframeSection } from './ReframeSection';
import { ShapeSection } from './ShapeSection';

const TABS: SectionTab<CanvasSection>[] = [
  { section: 'shape', label: 'Shape' },
  { section: 'reframe', label: 'Reframe' },
  { section: 'background', label: 'Background' },
];

export function CanvasPanel() {
  const { selectCanvasSection } = useEditor();
  const section = useEditorState(state => state.canvasSection);
  const [isPickingColor, setIsPickingColor] = useState(false);

  if (isPickingColor) {
    return <BackgroundColorPage onClose={() => setIsPickingColor(false)} />;
  }
  return (
    <>
      <SectionTabs
        label="Canvas sections"
        tabs={TABS}
        activeSection={section}
        onSelect={selectCanvasSection}
      />
      {section === 'shape' && <ShapeSection />}
      {section === 'reframe' && <ReframeSection />}
      {section === 'background' && (
        <BackgroundSection onPickColor={() => setIsPickingColor(true)} />
      )}
    </>
  );
}
