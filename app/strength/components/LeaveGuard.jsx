// Asks what to do with a session that the athlete leaves midway.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function LeaveGuard({ onAsk, onStay, onSave }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState(null);

  usePreventRemove(true, ({ data }) => {
    setHeldBack(data.action);
    onAsk();
  });

  function stay() {
    setHeldBack(null);
    onStay();
  }

  if (!heldBack) return null;
  return (
    <Sheet title={t('strength.leave.title')} onClose={stay}>
      <Text tone="soft">{t('strength.leave.message')}</Text>
      <Button label={t('strength.leave.stay')} onPress={stay} />
      <Button variant="secondary" label={t('strength.leave.save')} onPress={onSave} />
      <Button
        variant="plain"
        label={t('strength.leave.discard')}
        onPress={() => navigation.dispatch(heldBack)}
      />
    </Sheet>
  );
}
