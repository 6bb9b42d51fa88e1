import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DesignImage } from '../../../components/DesignImage';
import { PressableScale } from '../../../components/PressableScale';
import type { ChoiceParameter } from '../../../effects/definition';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS } from '../../../theme/tokens';
import { useEditorState } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import { CLOSE_UP_SIZE, createCloseUpDesign, findCloseUp } from './closeUp';

interface PictureChoiceProps {
  layerId: string;
  parameterKey: string;
  definition: ChoiceParameter;
  value: number;
  onChange: (value: number) => void;
}

/** Shows each option of a layer's parameter as a close-up of the design. */
export function PictureChoice({
  layerId,
  parameterKey,
  definition,
  value,
  onChange,
}: PictureChoiceProps) {
  const styles = useStyles();
  const project = useEditorState(state => state.project);
  const { isTall } = usePanelShape();
  const closeUp = useMemo(() => findCloseUp(project), [project]);

  return (
    <View role="radiogroup" aria-label={definition.label} style={styles.row}>
      {definition.options.map((label, index) => (
        <PressableScale
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={index === value}
          onPress={() => onChange(index)}
          style={[styles.option, isTall && styles.tallOption]}
        >
          <View style={styles.frame}>
            <DesignImage
              {...closeUp}
              design={createCloseUpDesign(project, layerId, {
                ...definition.pictureParams?.[index],
                [parameterKey]: index,
              })}
              allowsStalePicture
              style={styles.picture}
            />
          </View>
          {index === value && <View style={styles.selectionRing} />}
          <View
            style={[styles.caption, index === value && styles.selectedCaption]}
          >
            <AppText
              variant="captionStrong"
              color={index === value ? 'onAccent' : 'artworkLight'}
              isCompact
            >
              {label}
            </AppText>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { flex: 1, height: 48, borderRadius: RADIUS.control },
  tallOption: { height: CLOSE_UP_SIZE.height },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  picture: {
    width: '100%',
    minWidth: CLOSE_UP_SIZE.width,
    height: CLOSE_UP_SIZE.height,
  },
  // The inner line separates the ring from artwork of its own colour.
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2.5,
    borderColor: colors.accent,
    borderRadius: RADIUS.control,
    boxShadow: `inset 0px 0px 0px 1.5px ${colors.panel}`,
  },
  caption: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderTopRightRadius: RADIUS.badge,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: colors.artworkScrim,
  },
  selectedCaption: { backgroundColor: colors.accent },
}));
