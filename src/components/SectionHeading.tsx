import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/metrics';
import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" type="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: GAP.snug, marginHorizontal: GAP.hair } });
