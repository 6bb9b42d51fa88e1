import { StyleSheet, View } from 'react-native';
import { formatColorText } from '../../color/colorText';
import type { ColorList } from '../../color/list/colorList';
import { AppText } from '../../components/AppText';
import { ColorChip } from '../../components/ColorChip';
import { TextField } from '../../components/TextField';
import { SWATCH_COUNT_RANGE } from '../../document/limits';
import { quoteTexts } from '../../edits/pasteError';
import { formatCount } from '../../utils/format';
import type { ColorListForm } from './useColorListForm';

const MAX_QUOTED_COUNT = 10;

function ReadingSummary({ colorList }: { colorList: ColorList }) {
  const { colors, unreadableTokens, skippedTexts, repeatCount } = colorList;
  const unreadTexts = [...unreadableTokens, ...skippedTexts];
  return (
    <View style={styles.summary}>
      <AppText variant="captionStrong" aria-live="polite">
        Read {formatCount(colors.length, 'colour')}
        {repeatCount > 0 &&
          `, leaving out ${formatCount(repeatCount, 'repeat')}`}
      </AppText>
      <View style={styles.colors}>
        {colors.slice(0, SWATCH_COUNT_RANGE.max).map((color, index) => (
          <View key={index} style={styles.color}>
            <ColorChip color={color} size={20} />
            <AppText variant="caption">{formatColorText(color)}</AppText>
          </View>
        ))}
      </View>
      {unreadTexts.length > 0 && (
        <AppText variant="caption" color="textMuted">
          Skipped {quoteTexts(unreadTexts, MAX_QUOTED_COUNT)}
        </AppText>
      )}
    </View>
  );
}

/** A field for pasted colours, above what was read from it and what was skipped. */
export function ColorListField({ form }: { form: ColorListForm }) {
  return (
    <>
      <TextField
        label="Colour list"
        placeholder="635BFF, #0A2540, rgb(0 212 255)"
        value={form.text}
        errorMessage={form.errorMessage}
        multiline
        numberOfLines={3}
        textAlignVertical="top"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={form.changeText}
      />
      {form.text.trim() === '' ? (
        <AppText variant="caption" color="textMuted">
          Hex codes, CSS, design tokens, a brand table or a palette link all
          work.
        </AppText>
      ) : (
        <ReadingSummary colorList={form.colorList} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  colors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 6 },
  color: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
