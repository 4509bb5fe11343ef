import type { ReactElement } from 'react';
import { View } from 'react-native';
import { labelLines, type Scale, type ScaleLimit } from '@/format/scaleText';
import { GAP } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';

const [HEIGHT, DOT, TICK] = [30, 10, 3];
/** The band's border lies outside the ends of the range. */
const BAND_EDGE = 2;

/** Each label takes a share of the spare room before it, so it sits under its tick and can never meet another. */
function LimitLabels({ limits }: { limits: readonly ScaleLimit[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.labels}>
      {limits.map(({ name, reading, at, flagged }, index) => (
        <AppText
          key={index}
          type={flagged ? 'compactStrong' : 'compact'}
          tone={flagged ? 'cautionText' : 'inkQuiet'}
          style={[styles.label, { flexGrow: at - (limits[index - 1]?.at ?? 0) }]}
        >
          {`${name} ${reading}`}
        </AppText>
      ))}
      <View style={[styles.rest, { flexGrow: 100 - (limits[limits.length - 1]?.at ?? 0) }]} />
    </View>
  );
}

/** A value as a dot, its likely range as a band, and limits as ticks. */
export function ScaleBar({
  estimateAt,
  band,
  limits,
  description,
  testID,
}: Scale & { testID: string }): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} accessible role="img" aria-label={description}>
      <View style={styles.track}>
        <View style={styles.line} />
        {band && <View style={[styles.band, { left: `${band.from}%`, right: `${100 - band.to}%` }]} />}
        {limits.map(({ at, flagged }, index) => (
          <View key={index} style={[styles.tick, flagged && styles.flaggedTick, { left: `${at}%` }]} />
        ))}
        <View style={[styles.dot, { left: `${estimateAt}%` }]} />
      </View>
      {labelLines(limits).map((line, index) => (
        <LimitLabels key={index} limits={line} />
      ))}
    </View>
  );
}

const centred = (height: number) => ({ position: 'absolute', top: (HEIGHT - height) / 2, height }) as const;

const useStyles = themedStyles((palette) => ({
  track: { height: HEIGHT, marginHorizontal: GAP.gutter },
  line: { ...centred(2), left: -GAP.gutter, right: -GAP.gutter, backgroundColor: palette.edge },
  band: {
    ...centred(22),
    marginHorizontal: -BAND_EDGE,
    borderWidth: BAND_EDGE,
    borderRadius: 6,
    borderColor: palette.brand,
    backgroundColor: palette.brandWash,
  },
  tick: { ...centred(HEIGHT), width: TICK, marginLeft: -TICK / 2, backgroundColor: palette.brand },
  flaggedTick: { backgroundColor: palette.cautionEdge },
  dot: {
    ...centred(DOT),
    width: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT / 2,
    backgroundColor: palette.ink,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: GAP.tight,
    marginTop: GAP.hair,
  },
  label: { flexShrink: 1, textAlign: 'right' },
  rest: { marginLeft: -GAP.tight },
}));
