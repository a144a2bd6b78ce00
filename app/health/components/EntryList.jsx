// Each blood pressure or weight of a period, newest first. Those that were typed can be deleted.
import { formatReading } from '@passada/domain/health/format';
import { sourceName } from '@passada/domain/health/origins';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import IconButton from '../../../src/components/ui/IconButton';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useDeleteReading } from '../../../src/hooks/health/useHealth';
import { useReadingWords } from '../useReadingWords';
import BandChip from './BandChip';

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
      onConfirm={() => deletion.mutate(entry.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export default function EntryList({ entries }) {
  const { t, format, dayOf } = useReadingWords();
  const [toDelete, setToDelete] = useState(null);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);

  return (
    <>
      <List title={t('health.typed.list')}>
        {entries.slice(0, shownCount).map((entry) => (
          <ListRow
            key={entry.id}
            title={formatReading(entry, format)}
            detail={`${dayOf(entry.date)}, ${entry.time} · ${sourceName(entry, t)}`}
          >
            {entry.kind === 'bpSys' && <BandChip reading={entry} />}
            {entry.source === 'manual' && (
              <IconButton
                icon="trash-outline"
                label={t('health.typed.delete', { reading: formatReading(entry, format) })}
                onPress={() => setToDelete(entry)}
              />
            )}
          </ListRow>
        ))}
        {entries.length > shownCount && (
          <Button
            variant="plain"
            label={t('health.typed.more')}
            onPress={() => setShownCount(Infinity)}
          />
        )}
      </List>
      {toDelete && <DeleteSheet entry={toDelete} onClose={() => setToDelete(null)} />}
    </>
  );
}
