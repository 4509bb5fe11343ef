import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InputDef } from '@/domain/toolDef';
import { MARK_NAMES, type Tag } from '@/format/markText';
import { GAP } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles } from '@/theme/theme';
import { LARGE_TEXT_SCALE } from '@/theme/typography';
import { AppText } from '../AppText';

interface Props {
  input: InputDef;
  mark?: Tag;
  flagged?: boolean;
}

/** Kept free at the end of the label, so that nothing moves when a mark goes. */
const MARK_WIDTH = 80;

/** The line above a field: its name, and its mark at the right. The field's own name says both to a screen reader. */
export function FieldLabel({ input, mark, flagged }: Props): ReactElement {
  const styles = useStyles();
  const scale = useTextScale();
  const isStacked = scale > LARGE_TEXT_SCALE;
  return (
    <View style={styles.line}>
      <AppText
        aria-hidden
        type="label"
        tone={flagged ? 'cautionText' : 'inkQuiet'}
        style={!isStacked && { paddingRight: MARK_WIDTH * scale }}
      >
        {input.label}
      </AppText>
      {mark && (
        <AppText
          testID={`${mark === 'unused' ? mark : 'example'}-${input.key}`}
          type="compact"
          tone="inkQuiet"
          style={[styles.mark, !isStacked && styles.atEnd]}
        >
          {MARK_NAMES[mark]}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { zIndex: 1, marginBottom: 2, pointerEvents: 'none' },
  mark: {
    alignSelf: 'flex-end',
    paddingHorizontal: GAP.tight,
    borderRadius: GAP.tight,
    backgroundColor: palette.pressed,
  },
  atEnd: { position: 'absolute', right: 0, bottom: 0 },
}));
