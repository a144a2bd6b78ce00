// The sessions that matter most between now and the race.
import Figure from '../../../../src/components/ui/Figure';
import List from '../../../../src/components/ui/List';
import ListRow from '../../../../src/components/ui/ListRow';
import { useText } from '../../../../src/hooks/useText';

export default function KeySessions({ sessions }) {
  const { t, format } = useText();
  if (!sessions.length) return null;
  return (
    <List title={t('raceScreen.keySessions')}>
      {sessions.map(({ date, weekStart, title, durationMin, distanceM }) => (
        <ListRow
          key={`${date} ${title}`}
          title={title}
          detail={t('proposalScreen.weekOf', { date: format.dayMonth(weekStart) })}
        >
          <Figure
            variant="figureSmall"
            {...(distanceM === null
              ? format.parts.minutes(durationMin)
              : format.parts.roughDistance(distanceM))}
          />
        </ListRow>
      ))}
    </List>
  );
}
