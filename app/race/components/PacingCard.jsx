// A race stretch by stretch, and what its time rests on.
import { joinUnit } from '@passada/domain/format';
import { markerAt } from '@passada/domain/race/title';

import Table from '../../../src/components/charts/Table';
import Card from '../../../src/components/ui/Card';
import IconLine from '../../../src/components/ui/IconLine';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

const STILL_TRAINING_DAYS = 7;

function placeOf(stretches, at, { t, format }) {
  const { sport, toM } = stretches[at];
  const fromM = stretches[at - 1]?.toM ?? 0;
  const marker = (metres) => joinUnit(markerAt(metres, format));
  if (stretches.at(-1).leg > 0) return `${t(`sports.${sport}`)}, ${marker(toM - fromM)}`;
  if (at === stretches.length - 1) return t('raceDay.toFinish', { from: marker(fromM) });
  return `${markerAt(fromM, format).value}–${marker(toM)}`;
}

/** Wind and hills make a ride's speed no guide. */
function aimOf({ sport, speedMps, powerW, zone }, { t, format }) {
  if (sport !== 'cycle') return format.parts.pace(speedMps).value;
  return powerW === null ? t('zones.long', { zone }) : format.power(powerW);
}

function notesOf({ race, racePlan: { aim, expected }, daysLeft }, { t, format }) {
  const isBeyond = race.goalS !== null && aim !== 'goal';
  const isRough = expected.basis === 'typical' && aim !== 'goal';
  const why = isRough ? 'rough' : aim;
  return [
    isBeyond
      ? t('raceDay.aims.beyond', { goal: format.duration(race.goalS) })
      : t(`raceDay.aims.${why}`),
    race.sport === 'duathlon' && t('raceDay.transitions'),
    daysLeft > STILL_TRAINING_DAYS && t('raceDay.aims.early'),
  ].filter(Boolean);
}

export default function PacingCard(props) {
  const words = useText();
  const { t, format } = words;
  const { stretches, walkBreaks } = props.racePlan;
  const hasRide = stretches.some(({ sport }) => sport === 'cycle');
  const columns = [
    { heading: t('raceDay.stretch'), share: 2.7 },
    { heading: t(hasRide ? 'raceDay.effort' : 'raceDay.pace'), share: hasRide ? 1.4 : 1 },
    { heading: t('raceDay.clock'), share: 1.4 },
  ];
  const rows = stretches.map((stretch, at) => [
    `${placeOf(stretches, at, words)} · ${t(`raceDay.cues.${stretch.cue}`)}`,
    { text: aimOf(stretch, words), variant: 'strong' },
    format.duration(stretch.clockS),
  ]);

  return (
    <Card large title={t('raceDay.pacing')}>
      <Table label={t('raceDay.pacing')} columns={columns} rows={rows} />
      {walkBreaks !== null && (
        <IconLine
          icon="footsteps"
          text={t('raceDay.walkBreaks', {
            run: format.minutes(walkBreaks.runS / 60),
            walk: format.minutes(walkBreaks.walkS / 60),
          })}
        />
      )}
      <Text variant="caption" tone="secondary">
        {notesOf(props, words).join(' ')}
      </Text>
    </Card>
  );
}
