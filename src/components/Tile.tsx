import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, TARGET } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { themedStyles } from '@/theme/theme';
import { LARGE_TEXT_SCALE } from '@/theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge, type BadgeProps } from './IconBadge';
import { Touch } from './Touch';

interface Props extends Partial<BadgeProps> {
  title: string;
  subtitle?: string;
  onPress: () => void;
  testID?: string;
}

/** A full-width row that leads somewhere. */
export function Tile({ title, subtitle, icon, tint, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const hasRoom = useTextScale() <= LARGE_TEXT_SCALE;
  return (
    <Touch style={styles.tile} {...rest}>
      {icon && hasRoom && <IconBadge icon={icon} tint={tint} />}
      <View style={styles.words}>
        <AppText type="row">{title}</AppText>
        {subtitle !== undefined && (
          <AppText type="label" tone="inkQuiet">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasRoom && <Icon name="chevron-right" />}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { minHeight: TARGET.main, gap: GAP.snug, padding: GAP.snug, boxShadow: palette.lift },
  words: { flex: 1 },
}));
