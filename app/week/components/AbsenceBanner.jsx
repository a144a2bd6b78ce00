// An illness, a pain or a trip that the plan makes room for, and the way back from it.
import { useState } from 'react';

import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import { CHANGE_ICONS } from '../../../src/constants/icons';
import { useText } from '../../../src/hooks/useText';
import ChangeSheet from './change/ChangeSheet';

export default function AbsenceBanner({ plan }) {
  const { t, format } = useText();
  const [isAsking, setIsAsking] = useState(false);
  const { kind, toDate } = plan.absence;
  return (
    <Banner
      icon={CHANGE_ICONS[kind]}
      title={t(`thisWeek.absence.${kind}`)}
      message={toDate && t('thisWeek.absence.until', { date: format.dayMonth(toDate) })}
    >
      <Button
        variant="secondary"
        label={t('changeWeek.back.title')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ChangeSheet plan={plan} opensOn={{ kind: 'back' }} onClose={() => setIsAsking(false)} />
      )}
    </Banner>
  );
}
