import { AspectRatioPicker } from '../../../components/AspectRatioPicker';
import { setAspectRatio } from '../../../edits/canvas';
import { useEditor, useEditorState } from '../editorContext';
import { ControlGroup, SectionBody, SectionHint } from '../SectionLayout';
import { usePanelShape } from '../usePanelShape';
import { FIT_OPTIONS } from './fitOptions';
import { FitPicker } from './FitPicker';

export function ShapeSection() {
  const { applyEdit } = useEditor();
  const aspectRatio = useEditorState(state => state.project.aspectRatio);
  const fit = useEditorState(state => state.project.frame.fit);
  const { isTall } = usePanelShape();

  return (
    <SectionBody>
      <ControlGroup icon="crop" title="Aspect ratio">
        <AspectRatioPicker
          hasTwoRows={isTall}
          value={aspectRatio}
          onChange={ratio =>
            applyEdit('Aspect ratio', project => setAspectRatio(project, ratio))
          }
        />
      </ControlGroup>
      <ControlGroup icon="resize" title="Fitting the shape">
        <FitPicker />
        {isTall && <SectionHint>{FIT_OPTIONS[fit].description}</SectionHint>}
      </ControlGroup>
    </SectionBody>
  );
}
