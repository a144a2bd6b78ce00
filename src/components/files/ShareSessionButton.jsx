// A header button that shares a session as a workout file. A session with none shows no button.
import { formatsOf, sessionFileName } from '@passada/domain/files/sessionFormats';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import DeviceSteps from './DeviceSteps';
import ShareFileButton from './ShareFileButton';

export default function ShareSessionButton({ day: { date, sessions }, index }) {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const formats = formatsOf(sessions[index]);
  if (formats.length === 0) return null;

  const fileOf = (format) => ({
    path: `/v1/plan/sessions/${date}/${index}?format=${format}`,
    name: sessionFileName({ date, index, sport: sessions[index].sport, format }),
    // Android offers no app at all for a type that it doesn't know.
    mimeType: 'application/octet-stream',
  });

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('files.take.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('files.take.title')} onClose={() => setIsOpen(false)}>
          {formats.map((format) => (
            <DeviceSteps key={format} format={format} firstStep="file">
              <ShareFileButton file={fileOf(format)} label={t(`files.take.${format}.share`)} />
            </DeviceSteps>
          ))}
        </Sheet>
      )}
    </>
  );
}
