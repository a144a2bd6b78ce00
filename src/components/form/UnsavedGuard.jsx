// Asks before the athlete leaves a screen whose form holds unsaved changes.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useText } from '../../hooks/useText';
import ConfirmSheet from '../ui/ConfirmSheet';

/** Once `isSaved`, it leaves the screen by itself. */
export default function UnsavedGuard({ isDirty, isSaved }) {
  const { t } = useText();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setHeldBack(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!heldBack) return null;
  return (
    <ConfirmSheet
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      onConfirm={() => navigation.dispatch(heldBack)}
      onClose={() => setHeldBack(null)}
    />
  );
}
