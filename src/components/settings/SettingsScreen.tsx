import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountGroup } from '@/components/settings/AccountGroup';
import { DeletionGroup } from '@/components/settings/DeletionGroup';
import { ProGroup } from '@/components/settings/ProGroup';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface PageRowProps {
  page: 'language' | 'units' | 'support' | 'about';
  icon: IconName;
  subtitle: string;
}

function PageRow({ page, ...rowProps }: PageRowProps): ReactElement {
  const title = useLocalizer().formatMessage(`settings.${page}.title`);
  return (
    <ListRow title={title} onPress={() => router.navigate(`/settings/${page}`)} {...rowProps} />
  );
}

export function SettingsScreen(): ReactElement {
  const { formatMessage, language, units } = useLocalizer();
  const languageName = formatMessage(`settings.language.names.${language}`);
  const unitSymbols = [units.distance, units.temperature, units.pressure].join(' · ');
  return (
    <Screen variant="tab" title={formatMessage('shell.tabs.settings')}>
      <AccountGroup />
      <ProGroup />
      <RowGroup title={formatMessage('settings.sections.preferences')}>
        <PageRow page="language" icon="language" subtitle={languageName} />
        <PageRow page="units" icon="units" subtitle={unitSymbols} />
      </RowGroup>
      <RowGroup title={formatMessage('settings.sections.help')}>
        <PageRow
          page="support"
          icon="support"
          subtitle={formatMessage('settings.support.subtitle')}
        />
        <PageRow page="about" icon="info" subtitle={formatMessage('settings.about.subtitle')} />
      </RowGroup>
      <DeletionGroup />
    </Screen>
  );
}
