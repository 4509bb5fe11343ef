import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { Panel, Rule } from '@/components/Panel';
import { FlagBanner } from '@/components/result/FlagBanner';
import { DISCLAIMER_POINTS, DISCLAIMER_TITLE, hasAccepted } from '@/domain/disclaimer';
import { RANGE_HEADINGS } from '@/format/flagText';
import { goBack, stackFor, useReplaceStack } from '@/lib/navigation';
import { usePendingLink } from '@/state/pendingLink';
import { acceptDisclaimer, currentSettings } from '@/state/settings';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

/** The button follows the text, so on a small screen it is reached only by scrolling through all of it. */
export function DisclaimerPage(): ReactElement {
  const styles = useStyles();
  const [isRereading] = useState(() => hasAccepted(currentSettings()));
  const replaceStack = useReplaceStack();
  const acceptAndContinue = (): void => {
    acceptDisclaimer();
    replaceStack(stackFor(usePendingLink.getState().route));
  };
  return (
    <Page title={isRereading ? 'Disclaimer' : undefined}>
      <PageBody>
        {!isRereading && (
          <View style={styles.mark}>
            <Icon name="approximately-equal" tone="onBrand" size="logo" />
          </View>
        )}
        <AppText role="heading" type="display" style={styles.spaced}>
          {DISCLAIMER_TITLE}
        </AppText>
        <Panel>
          {DISCLAIMER_POINTS.map(({ icon, heading, text }, index) => (
            <Fragment key={heading}>
              {index > 0 && <Rule />}
              <View style={styles.point}>
                <IconBadge icon={icon} />
                <View style={styles.words}>
                  <AppText type="row">{heading}</AppText>
                  <AppText tone="inkQuiet">{text}</AppText>
                </View>
              </View>
            </Fragment>
          ))}
        </Panel>
        <AppText tone="inkQuiet" style={styles.spaced}>
          Every result names its method. Outside that method’s range, you will see a flag like this:
        </AppText>
        <FlagBanner heading={RANGE_HEADINGS.published} />
        <View style={styles.filler} />
        <ButtonRow>
          <ActionButton
            label="I understand"
            surface="solid"
            onPress={isRereading ? goBack : acceptAndContinue}
          />
        </ButtonRow>
      </PageBody>
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: {
    width: TARGET.main,
    height: TARGET.main,
    marginTop: GAP.section,
    marginLeft: GAP.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.brand,
  },
  spaced: { marginVertical: GAP.tight, marginHorizontal: GAP.hair },
  point: { flexDirection: 'row', gap: GAP.snug, paddingVertical: GAP.hair },
  words: { flex: 1 },
  filler: { flexGrow: 1 },
}));
