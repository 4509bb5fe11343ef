import type { ReactElement } from 'react';
import { OptionGrid, type OptionGridProps } from '@/components/inputs/OptionGrid';
import { OfflineStatus } from '@/components/OfflineNotice';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { SectionHeading } from '@/components/SectionHeading';
import { Tile } from '@/components/Tile';
import { STD_CONDITIONS } from '@/domain/settings';
import { STANDARD_BASES } from '@/domain/units';
import { goTo } from '@/lib/navigation';
import { changeSettings, chooseUnitSystem, useSettings } from '@/state/settings';
import { AtmosphereRow } from './AtmosphereRow';
import { ClearInputsTile } from './ClearInputsTile';

const THEMES = [
  { id: 'dark', label: 'Dark' },
  { id: 'light', label: 'High-contrast light' },
  { id: 'system', label: 'Follow system' },
] as const;

const SYSTEMS = [
  { id: 'field', label: 'Field (US)' },
  { id: 'si', label: 'SI' },
] as const;

const BASES = STD_CONDITIONS.map((id) => ({ id, label: STANDARD_BASES[id] }));

function Preference<Id extends string>(props: OptionGridProps<Id>): ReactElement {
  return (
    <>
      <SectionHeading>{props.label}</SectionHeading>
      <OptionGrid {...props} />
    </>
  );
}

export function SettingsPage(): ReactElement {
  const settings = useSettings();
  return (
    <Page title="Settings">
      <PageBody>
        <AtmosphereRow />
        <Preference
          label="Unit system"
          options={SYSTEMS}
          selected={settings.unitSystem}
          onSelect={chooseUnitSystem}
        />
        <Preference
          label="Standard conditions"
          options={BASES}
          selected={settings.stdCondition}
          onSelect={(stdCondition) => changeSettings({ stdCondition })}
        />
        <Preference
          label="Theme"
          options={THEMES}
          selected={settings.theme}
          onSelect={(theme) => changeSettings({ theme })}
        />
        <SectionHeading>This app</SectionHeading>
        <ClearInputsTile />
        <Tile title="Re-read disclaimer" icon="shield-alert-outline" onPress={() => goTo('/disclaimer')} />
        <Tile title="About and method list" icon="function-variant" onPress={() => goTo('/methods')} />
        <OfflineStatus />
      </PageBody>
    </Page>
  );
}
