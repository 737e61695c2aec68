import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { usePreferences } from '@/lib/hooks/usePreferences';
import { LANGUAGES } from '@/lib/i18n/messageTypes';

export function LanguageScreen(): ReactElement {
  const { formatMessage, language: currentLanguage } = useLocalizer();
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return (
    <Screen title={formatMessage('settings.language.title')}>
      <RowGroup footnote={formatMessage('settings.language.footnote')}>
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={formatMessage(`settings.language.names.${language}`)}
            isSelected={language === currentLanguage}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
