import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Sheet } from '../../../../components/Sheet';
import type { Project } from '../../../../document/types';
import {
  createCandidates,
  type CandidateKind,
} from '../../../../edits/candidates';
import { createId } from '../../../../utils/id';
import { useEditor, useEditorState } from '../../editorContext';
import { CandidateTile } from './CandidateTile';
import { KindPicker } from './KindPicker';
import { MAX_TILE_COUNT, TILE_GAP, useExploreLayout } from './useExploreLayout';

export function ExploreSheet({ onClose }: { onClose: () => void }) {
  const { applyEdit } = useEditor();
  const project = useEditorState(state => state.project);
  const layout = useExploreLayout(project.aspectRatio);

  const createPage = (kind: CandidateKind) => ({
    pageId: createId(),
    kind,
    candidates: createCandidates(project, kind, Math.random, MAX_TILE_COUNT),
  });
  const [{ pageId, kind, candidates }, setPage] = useState(() =>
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
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color="textMuted"
            isCompact
            style={styles.hint}
          >
            Tap one to use it, or + to keep it as a new design.
          </AppText>
          <Button
            variant="primary"
            icon="refresh"
            label="More"
            isRepeatable
            disabled={candidates.length === 0}
            onPress={() => setPage(createPage(kind))}
            style={styles.moreButton}
          />
        </View>
      }
    >
      <KindPicker
        value={kind}
        isCompact={layout.isCompact}
        onChange={nextKind => setPage(createPage(nextKind))}
      />
      {candidates.length > 0 ? (
        <View key={pageId} style={[styles.grid, { width: layout.gridWidth }]}>
          {candidates.slice(0, layout.tileCount).map((candidate, index) => (
            <CandidateTile
              key={index}
              candidate={candidate}
              candidateNumber={index + 1}
              size={layout.tileSize}
              onSelect={() => applyCandidate(candidate)}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          icon={kind === 'palette' ? 'lock-closed' : 'color-palette'}
          title="Nothing to change"
          message={
            kind === 'palette'
              ? 'Every swatch is locked. Unlock one, or try Layouts.'
              : 'This design has only one colour. Try Palettes.'
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: TILE_GAP },
  hint: { flex: 1 },
  moreButton: { width: '42%' },
});
