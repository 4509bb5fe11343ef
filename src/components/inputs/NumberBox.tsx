import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { guardTaps } from '@/lib/tapGuard';
import { useFieldProps } from '@/lib/textInput';
import { openField, pressKey, replaceText, useOpenField, type NumberField } from '@/state/openField';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles, usePalette } from '@/theme/theme';
import { inputType, maxScaleOf } from '@/theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  field: NumberField;
  text: string;
  /** For a screen reader. */
  name: string;
  /** Given where there is no chip. */
  unitLabel?: string;
  state?: 'invalid' | 'flagged';
  /** The number is not the operator's own. */
  isFaint: boolean;
  isOpen: boolean;
}

/** At normal text size. Where the number would not fit, the chip moves under the box. */
const DIGIT_WIDTH = 15;
const DIGITS = { least: 5, most: 9 };
/** The text input reaches up behind the label, so that it takes a tap too. */
const LABEL_OVERLAP = 16;

/** Drawn over the text input, whose own caret and selection it hides. */
function OpenNumber({
  text,
  placeholder,
  isInvalid,
}: {
  text: string;
  placeholder?: string;
  isInvalid: boolean;
}): ReactElement {
  const styles = useStyles();
  const isFresh = useOpenField((open) => open.isFresh) && text !== '';
  return (
    <View aria-hidden style={[styles.open, isInvalid && styles.invalid]}>
      <AppText
        testID={isFresh ? 'fresh-number' : undefined}
        type="entry"
        tone={isFresh ? 'onBrand' : 'ink'}
        numberOfLines={1}
        style={isFresh ? styles.fresh : styles.typed}
      >
        {text}
      </AppText>
      <AppText type="compact" tone="inkQuiet" style={styles.placeholder}>
        {text === '' && placeholder}
      </AppText>
    </View>
  );
}

/** A real text input, for screen readers, pastes and hardware keys, with the system's keyboard off. */
export function NumberBox({ field, text, name, unitLabel, state, isFaint, isOpen }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { key, whenEmpty } = field.input;
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!isOpen) return;
    const focused = input.current;
    focused?.focus();
    return () => focused?.blur();
  }, [isOpen]);

  const digits = Math.min(DIGITS.most, Math.max(DIGITS.least, text.length));
  const flexBasis = 2 * GAP.snug + digits * DIGIT_WIDTH * Math.min(useTextScale(), maxScaleOf('entry'));
  const onTap = (): void => {
    guardTaps();
    openField(field);
  };
  const props = useFieldProps({
    text,
    isOpen,
    onTap,
    press: pressKey,
    replace: (whole) => replaceText(field, whole),
  });

  return (
    <View
      style={[
        styles.box,
        { flexBasis },
        (state || isOpen) && styles.thick,
        isOpen && styles.focused,
        state && styles[state],
      ]}
    >
      <View style={styles.number}>
        <TextInput
          ref={input}
          testID={`input-${key}`}
          aria-label={name}
          value={text}
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          placeholder={whenEmpty}
          placeholderTextColor={state === 'invalid' ? palette.inkQuiet : palette.inkHint}
          maxFontSizeMultiplier={maxScaleOf('entry')}
          style={[styles.input, isFaint && styles.faint, text === '' && styles.empty]}
          onFocus={() => useOpenField.getState().field !== field && onTap()}
          {...props}
        />
        {isOpen && <OpenNumber text={text} placeholder={whenEmpty} isInvalid={state === 'invalid'} />}
      </View>
      {state === 'flagged' && <Icon name="alert" tone="cautionText" size="small" />}
      {!!unitLabel && (
        <AppText testID={`unit-${key}`} aria-hidden type="row" tone="inkQuiet">
          {unitLabel}
        </AppText>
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
    gap: GAP.hair,
    padding: 1,
    paddingRight: GAP.snug + 1,
    borderWidth: 1,
    borderRadius: RADIUS.note,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  thick: { padding: 0, paddingRight: GAP.snug, borderWidth: 2 },
  focused: { borderColor: palette.focus },
  flagged: { borderColor: palette.cautionEdge },
  invalid: { borderColor: palette.faultEdge, backgroundColor: palette.faultFill },
  number: { flex: 1 },
  input: {
    ...inputType('entry'),
    width: '100%',
    height: TARGET.least - 4 + LABEL_OVERLAP,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 0,
    paddingLeft: GAP.snug,
    paddingRight: 0,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  faint: { color: palette.inkQuiet, fontFamily: inputType('body').fontFamily },
  empty: inputType('body'),
  open: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: GAP.tight,
    flexDirection: 'row',
    alignItems: 'center',
    // A number too long for the box loses its start, and keeps the digits being typed in view.
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: palette.panel,
    pointerEvents: 'none',
  },
  fresh: {
    flexShrink: 0,
    maxWidth: 1000,
    paddingHorizontal: GAP.hair,
    borderRadius: 6,
    backgroundColor: palette.brand,
  },
  typed: {
    flexShrink: 0,
    maxWidth: 1000,
    minHeight: 30,
    marginLeft: GAP.hair,
    paddingRight: 2,
    borderRightWidth: 2,
    borderColor: palette.focus,
  },
  placeholder: { flex: 1, marginLeft: GAP.hair },
}));
