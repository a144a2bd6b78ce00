// A row of a list that shares a week's sessions as a ZIP of workout files.
import { formatsOf } from '@passada/domain/files/sessionFormats';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import DeviceSteps from './DeviceSteps';
import ShareFileButton from './ShareFileButton';

export default function ShareWeekRow({ week: { weekStart, days } }) {
  const { t, format } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const kinds = [...new Set(days.flatMap(({ sessions }) => sessions.flatMap(formatsOf)))];
  const file = {
    path: `/v1/plan/files/${weekStart}`,
    name: `passada-week-${weekStart}.zip`,
    mimeType: 'application/zip',
  };

  return (
    <>
      <ListRow
        icon="watch"
        title={t('files.take.title')}
        detail={t('files.take.week')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('files.take.title')} onClose={() => setIsOpen(false)}>
          {kinds.map((kind) => (
            <DeviceSteps key={kind} format={kind} firstStep="zip" />
          ))}
          {kinds.length > 0 ? (
            <ShareFileButton
              file={file}
              label={t('files.take.shareWeek', { date: format.dayMonthShort(weekStart) })}
            />
          ) : (
            <Text tone="soft">{t('errors.noSessionFile')}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
