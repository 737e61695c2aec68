import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { SupportDetail } from '@/lib/hooks/account/useSupport';

/** Up to 50 lines. iOS does not draw one text view that is as tall as a whole log. */
const LOG_BLOCK_PATTERN = /.+(?:\n.+){0,49}/g;

interface SupportPreviewProps {
  details: readonly SupportDetail[];
  log: string;
  isLogAttached: boolean;
  onToggleLog: () => void;
}

/** Everything that accompanies a support message. */
export function SupportPreview(props: SupportPreviewProps): ReactElement {
  const { details, log, isLogAttached, onToggleLog } = props;
  const { formatMessage } = useLocalizer();
  const [isLogVisible, setIsLogVisible] = useState(false);
  const closeLog = (): void => setIsLogVisible(false);
  const logTitle = formatMessage('settings.support.log');
  return (
    <>
      <RowGroup title={formatMessage('settings.support.previewTitle')}>
        {details.map(({ label, value }) => (
          <ListRow key={label} title={label} subtitle={value} />
        ))}
        {log === '' ? (
          <ListRow title={logTitle} subtitle={formatMessage('settings.support.none')} />
        ) : (
          <OptionRow
            role="checkbox"
            title={formatMessage('settings.support.attachLog')}
            subtitle={formatMessage('settings.support.logNotice')}
            isSelected={isLogAttached}
            onPress={onToggleLog}
          />
        )}
        {log !== '' && (
          <ListRow
            title={formatMessage('settings.support.showLog')}
            onPress={() => setIsLogVisible(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isVisible={isLogVisible}
        title={logTitle}
        onClose={closeLog}
        footer={
          <Button variant="secondary" label={formatMessage('common.close')} onPress={closeLog} />
        }
      >
        {log.match(LOG_BLOCK_PATTERN)?.map((block, index) => (
          <AppText key={index} variant="secondary">
            {block}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}
