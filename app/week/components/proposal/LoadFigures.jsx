// The figures that sized a proposed week, and its load beside that of the weeks before it.
import { weekStartOf } from '@passada/domain/calendar';

import Columns from '../../../../src/components/charts/Columns';
import Card from '../../../../src/components/ui/Card';
import Figure from '../../../../src/components/ui/Figure';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import { useTheme } from '../../../../src/context/theme';
import { useText } from '../../../../src/hooks/useText';
import { useToday } from '../../../../src/hooks/useToday';

export default function LoadFigures({ proposal }) {
  const { t, format } = useText();
  const { decisionFill } = useTheme();
  const thisWeek = weekStartOf(useToday());
  const { acuteLoad, chronicLoad, factor, targetLoad, plannedLoad } = proposal.figures;

  const column = (load, label, colour) => ({ value: load, text: format.load(load), label, colour });
  const columns = [
    ...proposal.recentWeeks.map(({ weekStart, load }) =>
      column(
        load,
        weekStart === thisWeek ? t('proposalScreen.soFar') : format.dayMonthShort(weekStart),
      ),
    ),
    column(plannedLoad, t('proposalScreen.proposed'), decisionFill),
  ];

  return (
    <Card large>
      <Row spread wrap top>
        <Figure {...format.parts.load(acuteLoad)} label={t('proposalScreen.acute')} />
        <Figure {...format.parts.load(chronicLoad)} label={t('proposalScreen.chronic')} />
        {factor && (
          <Figure value={`× ${format.factor(factor)}`} label={t('proposalScreen.factor')} />
        )}
      </Row>
      <Columns columns={columns} />
      <Text variant="caption" tone="secondary">
        {t('proposalScreen.loadIs')}{' '}
        {factor && t('proposalScreen.target', { load: format.load(targetLoad) })}
      </Text>
    </Card>
  );
}
