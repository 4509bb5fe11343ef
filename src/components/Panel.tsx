import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GAP, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

export function Panel({ flagged, ...rest }: Omit<ViewProps, 'style'> & { flagged?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, flagged && styles.flagged]} {...rest} />;
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((palette) => ({
  panel: {
    gap: GAP.tight,
    padding: GAP.gutter,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    boxShadow: palette.lift,
  },
  flagged: { borderWidth: 2, padding: GAP.gutter - 1, borderColor: palette.cautionEdge },
  rule: { height: 1, backgroundColor: palette.rule },
}));
