import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../../components/SegmentedControl';
import { Sheet } from '../../../../components/Sheet';
import type { Project } from '../../../../document/types';
import {
  createCandidates,
  type CandidateKind,
} from '../../../../edits/candidates';
import { useEditor, useEditorState } from '../../editorContext';
import { CandidateGrid } from './CandidateGrid';
import { useExploreLayout } from './useExploreLayout';

const KIND_OPTIONS: SegmentOption<CandidateKind>[] = [
  { value: 'variation', label: 'Variations' },
  { value: 'remix', label: 'Remixes' },
  { value: 'palette', label: 'Palettes' },
];

export function ExploreSheet({ onClose }: { onClose: () => void }) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const layout = useExploreLayout(project.aspectRatio);

  const createPage = (kind: CandidateKind) => ({
    kind,
    candidates: createCandidates(project, kind, Math.random),
  });
  const [{ kind, candidates }, setPage] = useState(() =>
    createPage('variation'),
  );

  const applyCandidate = (candidate: Project) => {
    applyEdit('Explore', () => candidate);
    onClose();
  };

  return (
    <Sheet
      title="Explore"
      panelWidth={layout.panelWidth}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="refresh"
          label="More"
          isRepeatable
          disabled={candidates.length === 0}
          onPress={() => setPage(createPage(kind))}
        />
      }
    >
      <SegmentedControl
        label="Kind of candidate"
        options={KIND_OPTIONS}
        value={kind}
        onChange={nextKind => setPage(createPage(nextKind))}
      />
      {candidates.length > 0 ? (
        <CandidateGrid
          candidates={candidates}
          layout={layout}
          onSelect={applyCandidate}
        />
      ) : (
        <EmptyState
          icon="lock-closed"
          title="Nothing to change"
          message="These need more unlocked colours. Unlock a swatch, or try Variations."
        />
      )}
    </Sheet>
  );
}
