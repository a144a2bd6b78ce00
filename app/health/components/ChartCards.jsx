// A period's chart with the value under the finger, that night's stages, and the period's figures.
import { BANDS } from '@passada/domain/health/bloodPressure';
import { formatReading, readingName } from '@passada/domain/health/format';
import { useState } from 'react';

import Card from '../../../src/components/ui/Card';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { BAND_FILLS } from '../looks';
import { useReadingWords } from '../useReadingWords';
import ColourKey from './ColourKey';
import PointReadout from './PointReadout';
import ReadingChart from './ReadingChart';
import ReadingFigure from './ReadingFigure';
import SleepStages from './SleepStages';

const FIGURES = ['average', 'lowest', 'highest'];

function bandKey(t) {
  const limits = ({ systolic, diastolic }) => `${systolic}/${diastolic}`;
  return BANDS.map((band, position) => ({
    colour: BAND_FILLS[band.name],
    label: `${t(`bands.${band.name}`)} ${position ? `≥${limits(band)}` : `<${limits(BANDS[1])}`}`,
  }));
}

export default function ChartCards({ chart }) {
  const { kind, method, points, summary } = chart;
  const { t, format, dayOf, datesOf, normalOf } = useReadingWords();
  const [touched, setTouched] = useState(null);
  const position = touched ?? points.findLastIndex(({ value }) => value !== null);
  const point = points[position];

  const reading = (values) => ({ kind, method, ...values });
  const written = (values) => formatReading(reading(values), format);
  const inWords = t('health.chart.summary', {
    name: readingName(chart, t),
    dates: datesOf(chart),
    count: summary.count,
    ...Object.fromEntries(FIGURES.map((name) => [name, written(summary[name])])),
  });
  const normalNote = chart.needed
    ? `${normalOf(chart)}.`
    : t(kind === 'bpSys' ? 'health.chart.usualKey' : 'health.chart.normalKey', {
        value: written({ value: chart.normal, value2: chart.normal2 }),
      });

  return (
    <>
      <Card large>
        <PointReadout reading={reading(point)} isWeek={chart.period === 'year'} />
        <ReadingChart chart={chart} summary={inWords} chosen={position} onChoose={setTouched} />
        {point.spread && (
          <Text tone="soft">
            {t('health.chart.lastOf', {
              count: point.count,
              lowest: written(point.spread.lowest),
              highest: written(point.spread.highest),
            })}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {`${normalNote} ${t('health.chart.touch')}`}
        </Text>
      </Card>
      <Card>
        <Row gap="md" spread wrap>
          {FIGURES.map((name) => (
            <ReadingFigure
              key={name}
              reading={reading(summary[name])}
              variant="figureSmall"
              {...(kind === 'bpSys' && { unit: null })}
              label={t(`health.chart.${name}`)}
            />
          ))}
        </Row>
      </Card>
      {(point.night?.stages ?? []).length > 0 && (
        <Card title={t('health.chart.stagesOn', { date: dayOf(point.date) })}>
          <SleepStages night={point.night} withTotals />
        </Card>
      )}
      {kind === 'bpSys' && (
        <Card title={t('health.guideline')}>
          <ColourKey items={bandKey(t)} />
        </Card>
      )}
    </>
  );
}
