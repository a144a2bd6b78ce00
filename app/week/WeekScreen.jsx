// This Week: the plan's seven days.
import Screen from '../../src/components/ui/Screen';
import { useText } from '../../src/hooks/useText';

export default function WeekScreen() {
  const { t } = useText();
  return <Screen title={t('tabs.Week')} source="calculated" />;
}
