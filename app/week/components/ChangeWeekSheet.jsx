// Asks what came up this week, and turns the answer into a proposal.
import { proposalRequestSchema } from '@passada/domain/plan/requests';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Sheet from '../../../src/components/ui/Sheet';
import { useRequestProposal } from '../../../src/hooks/plan/useProposal';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import ChangeFields from './ChangeFields';

const ICONS = { move: 'swap-horizontal', lessTime: 'time', ill: 'thermometer', away: 'airplane' };
// These reach into next week, so they are offered even when this one has no session left.
const ABSENCES = ['ill', 'away'];

function ChangeForm({ kind, openDays, date, onClose }) {
  const { t } = useText();
  const form = useSchemaForm(
    proposalRequestSchema,
    kind === 'ill' ? { kind, days: 3 } : { kind, date },
  );
  const propose = useRequestProposal(onClose);
  return (
    <>
      <ChangeFields kind={kind} form={form} openDays={openDays} />
      <ErrorBanner error={propose.error} />
      <Button
        label={t('changeWeek.submit')}
        busy={propose.isPending}
        onPress={form.handleSubmit((request) => propose.mutate(request))}
      />
    </>
  );
}

/** `date` is the day that the forms start on; without one, the next day with a session. */
export default function ChangeWeekSheet({ week, date, onClose }) {
  const { t } = useText();
  const [kind, setKind] = useState(null);
  const openDays = week.days.filter((day) => day.isOpen);
  const firstDate = date ?? openDays.find((day) => day.sessions.length > 0)?.date;

  return (
    <Sheet title={t(kind ? `changeWeek.${kind}.title` : 'changeWeek.title')} onClose={onClose}>
      {kind ? (
        <ChangeForm kind={kind} openDays={openDays} date={firstDate} onClose={onClose} />
      ) : (
        <List>
          {(firstDate ? Object.keys(ICONS) : ABSENCES).map((name) => (
            <ListRow
              key={name}
              icon={ICONS[name]}
              title={t(`changeWeek.${name}.title`)}
              detail={t(`changeWeek.${name}.detail`)}
              onPress={() => setKind(name)}
            />
          ))}
        </List>
      )}
    </Sheet>
  );
}
