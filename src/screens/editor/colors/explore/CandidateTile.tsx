import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../../../components/PressableScale';
import { showToast } from '../../../../components/Toast';
import type { Project } from '../../../../document/types';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useServices } from '../../../../providers/servicesContext';
import { storeProjectCopy } from '../../../../storage/projectOperations';
import { RADIUS } from '../../../../theme/tokens';
import { describeError } from '../../../../utils/errors';
import type { Size } from '../../../../utils/geometry';
import { ArtworkButton } from '../../../ArtworkButton';
import { DesignTile } from '../DesignTile';

interface CandidateTileProps {
  candidate: Project;
  /** Counts from 1. */
  candidateNumber: number;
  size: Size;
  onSelect: () => void;
}

/** A candidate that a tap applies, with a button that keeps it as a new design. */
export function CandidateTile({
  candidate,
  candidateNumber,
  size,
  onSelect,
}: CandidateTileProps) {
  const services = useServices();
  const playHaptic = useHaptics();
  const { mutate, isPending, isSuccess } = useMutation({
    // One at a time, so that each copy sees the names of those before it.
    scope: { id: 'keepCandidate' },
    mutationFn: () => storeProjectCopy(services, candidate),
    onSuccess: name => {
      playHaptic('add');
      showToast('Kept in your Gallery', name);
    },
    onError: error => showToast("Can't keep this design", describeError(error)),
  });

  const keepCandidate = () => {
    if (!isPending && !isSuccess) {
      mutate();
    }
  };

  return (
    <View>
      <PressableScale
        aria-label={`Candidate ${candidateNumber}`}
        onPress={onSelect}
        style={styles.tile}
      >
        <DesignTile design={candidate} width={size.width} style={size} />
      </PressableScale>
      <ArtworkButton
        icon={isSuccess ? 'checkmark' : 'add'}
        label={`${isSuccess ? 'Kept' : 'Keep'} candidate ${candidateNumber} as a new design`}
        isActive={isSuccess}
        onPress={keepCandidate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.control } });
