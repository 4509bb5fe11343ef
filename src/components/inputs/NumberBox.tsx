import type { ReactElement, RefObject } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputSelectionChangeEvent } from 'react-native';
import type { Visit } from '@/calc/typing/visit';
import type { InputDef, Mark } from '@/domain/toolDef';
import { MARK_NAMES } from '@/format/markText';
import { useFieldEvents, withPastedBreaks } from '@/lib/textField';
import { GAP, NARROW_SCREEN, RADIUS, TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles, usePalette } from '@/theme/theme';
import { inputType, maxScaleOf } from '@/theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OutlineNote } from './OutlineNote';
import type { BoxKeys } from './useVisit';

interface Props {
  input: InputDef;
  text: string;
  unitLabel: string;
  error?: string;
  flagged?: boolean;
  hasDoneKey?: boolean;
  mark?: Mark;
  visit: Visit | undefined;
  keys: BoxKeys;
  onFocus: () => void;
  field: RefObject<TextInput | null>;
}

/** Narrower than this, at normal text size, the keys beside the box move under it. */
const LEAST_WIDTH = 118;
/** The text input reaches up behind the label, so that the whole box takes a tap. */
const LABEL_OVERLAP = 26;

/** A small label over a large number. */
export function NumberBox(props: Props): ReactElement {
  const { input, text, unitLabel, error, flagged, hasDoneKey, mark, visit, keys, onFocus, field } = props;
  const styles = useStyles();
  const palette = usePalette();
  const scale = useTextScale();
  // Beside a ± key on the narrowest phones, six converted figures fit only in smaller type. Larger text gets its own line.
  const isTight =
    useWindowDimensions().width < NARROW_SCREEN && scale <= 1 && input.signed && text.length > 6;
  const isEmpty = text === '';
  const state = error ? styles.invalid : flagged ? styles.flagged : visit && styles.focused;
  const name = [input.label, unitLabel, mark && MARK_NAMES[mark].toLowerCase(), error, flagged && 'flagged']
    .filter(Boolean)
    .join(', ');
  const events = useFieldEvents(field, {
    text,
    selected: visit?.selection && text.slice(...visit.selection),
    onTap: keys.tap,
    onRetype: () => keys.type(text),
  });
  // iOS tells of the selection before the text, and so sends the text with it.
  const moveCaret = ({ nativeEvent }: TextInputSelectionChangeEvent): void =>
    keys.moveCaret(
      ('text' in nativeEvent ? String(nativeEvent.text) : text).length - nativeEvent.selection.end,
    );

  return (
    <View style={[styles.box, { flexBasis: LEAST_WIDTH * scale }, state && styles.thick, state]}>
      <View style={styles.column}>
        <View aria-hidden style={styles.labelRow}>
          <AppText type="label" tone={flagged && !error ? 'cautionText' : 'inkQuiet'} style={styles.label}>
            {input.label}
          </AppText>
        </View>
        <TextInput
          ref={field}
          testID={`input-${input.key}`}
          aria-label={name}
          value={text}
          onChangeText={(typed) => keys.type(withPastedBreaks(typed))}
          onFocus={() => {
            keys.focus();
            onFocus();
          }}
          onBlur={keys.blur}
          onSelectionChange={moveCaret}
          {...events}
          keyboardType="decimal-pad"
          returnKeyType={hasDoneKey ? 'done' : undefined}
          autoComplete="off"
          autoCorrect={false}
          placeholder={input.whenEmpty}
          placeholderTextColor={error ? palette.inkQuiet : palette.inkHint}
          cursorColor={palette.focus}
          maxFontSizeMultiplier={maxScaleOf('entry')}
          style={[styles.input, mark && styles.example, isTight && styles.tight, isEmpty && styles.empty]}
        />
      </View>
      {input.units.length === 1 && unitLabel !== '' && (
        <AppText testID={`unit-${input.key}`} aria-hidden type="row" tone="inkQuiet" style={styles.trailing}>
          {unitLabel}
        </AppText>
      )}
      {mark && <OutlineNote text={MARK_NAMES[mark]} testID={`example-${input.key}`} />}
      {flagged && (
        <View style={styles.mark}>
          <Icon name="alert" tone="cautionText" size="small" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  thick: { padding: 0, borderWidth: 2 },
  focused: { borderColor: palette.focus },
  flagged: { borderColor: palette.cautionEdge },
  invalid: { borderColor: palette.faultEdge, backgroundColor: palette.faultFill },
  column: { flex: 1 },
  labelRow: { zIndex: 1, paddingTop: 7, paddingHorizontal: GAP.snug, pointerEvents: 'none' },
  label: { pointerEvents: 'none' },
  input: {
    ...inputType('entry'),
    width: '100%',
    minHeight: TARGET.main,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: GAP.hair,
    paddingHorizontal: GAP.snug,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  example: { color: palette.inkQuiet, fontFamily: inputType('body').fontFamily },
  tight: inputType('row'),
  empty: inputType('body'),
  trailing: { paddingRight: GAP.gutter },
  mark: { position: 'absolute', right: GAP.tight, bottom: GAP.hair, pointerEvents: 'none' },
}));
