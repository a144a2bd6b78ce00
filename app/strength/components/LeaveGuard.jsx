// Asks what to do with a session that the athlete leaves midway.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { keepRun } from '../../../src/stores/strengthRun';

export default function LeaveGuard({ onAsk, onStay, onRestart, onSave }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState(null);

  usePreventRemove(true, ({ data }) => {
    setHeldBack(data.action);
    onAsk();
  });

  const stayAnd = (goOn) => () => {
    setHeldBack(null);
    goOn();
  };

  function discard() {
    keepRun(null);
    navigation.dispatch(heldBack);
  }

  if (!heldBack) return null;
  return (
    <Sheet title={t('strength.leave.title')} onClose={stayAnd(onStay)}>
      <Text tone="soft">{t('strength.leave.message')}</Text>
      <Button label={t('strength.leave.stay')} onPress={stayAnd(onStay)} />
      <Button variant="secondary" label={t('strength.leave.save')} onPress={onSave} />
      <Button variant="secondary" label={t('strength.restart')} onPress={stayAnd(onRestart)} />
      <Button variant="plain" label={t('strength.leave.discard')} onPress={discard} />
    </Sheet>
  );
}
