// Each blood pressure or weight of a period, newest first. A typed one can be corrected or deleted.
import { bandOf } from '@passada/domain/health/bloodPressure';
import { formatReading } from '@passada/domain/health/format';
import { sourceName } from '@passada/domain/health/origins';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import IconButton from '../../../src/components/ui/IconButton';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Row from '../../../src/components/ui/Row';
import { useDeleteReading } from '../../../src/hooks/health/useTypedReadings';
import { useReadingWords } from '../useReadingWords';
import BandChip from './BandChip';
import CorrectionSheet from './CorrectionSheet';

const SHOWN_AT_FIRST = 6;

function DeleteSheet({ entry, onClose }) {
  const { t, format } = useReadingWords();
  const deletion = useDeleteReading();
  return (
    <ConfirmSheet
      title={t('health.typed.deleteTitle')}
      message={t('health.typed.deleteMessage', {
        reading: formatReading(entry, format),
        date: format.date(entry.date),
      })}
      confirmLabel={t('common.delete')}
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(entry, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function Entry({ entry, onCorrect, onDelete }) {
  const { t, format, dayOf } = useReadingWords();
  const reading = formatReading(entry, format);
  const isPressure = entry.kind === 'bpSys';
  const state =
    entry.refusal ?? (entry.isPending ? t('health.typed.waiting') : sourceName(entry, t));
  const detail = `${dayOf(entry.date)}, ${entry.time} · ${state}`;

  if (entry.source !== 'manual') {
    return (
      <ListRow title={reading} detail={detail}>
        {isPressure && <BandChip reading={entry} />}
      </ListRow>
    );
  }
  const band = isPressure ? ` · ${t(`bands.${bandOf(entry.value, entry.value2)}`)}` : '';
  return (
    <ListRow title={reading + band} detail={detail}>
      <Row>
        <IconButton
          icon="create-outline"
          label={t('health.typed.correct', { reading })}
          onPress={onCorrect}
        />
        <IconButton
          icon="trash-outline"
          label={t('health.typed.delete', { reading })}
          onPress={onDelete}
        />
      </Row>
    </ListRow>
  );
}

export default function EntryList({ entries }) {
  const { t } = useReadingWords();
  const [toCorrect, setToCorrect] = useState(null);
  const [toDelete, setToDelete] = useState(null);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  // It may have been sent while its sheet was open.
  const asItIsNow = (entry) => entries.find(({ clientId }) => clientId === entry.clientId) ?? entry;

  return (
    <>
      <List title={t('health.typed.list')}>
        {entries.slice(0, shownCount).map((entry) => (
          <Entry
            key={entry.queueId ?? entry.id}
            entry={entry}
            onCorrect={() => setToCorrect(entry)}
            onDelete={() => setToDelete(entry)}
          />
        ))}
        {entries.length > shownCount && (
          <Button
            variant="plain"
            label={t('health.typed.more')}
            onPress={() => setShownCount(Infinity)}
          />
        )}
      </List>
      {toCorrect && <CorrectionSheet entry={toCorrect} onClose={() => setToCorrect(null)} />}
      {toDelete && <DeleteSheet entry={asItIsNow(toDelete)} onClose={() => setToDelete(null)} />}
    </>
  );
}
