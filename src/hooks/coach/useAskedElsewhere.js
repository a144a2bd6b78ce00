// Sends the question that another screen's "Ask the coach" came with, once.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useText } from '../useText';

export function useAskedElsewhere(send) {
  const { t } = useText();
  const navigation = useNavigation();
  const { ask, about } = useRoute().params ?? {};

  const onAsked = useEffectEvent(() => {
    navigation.setParams({ ask: undefined, about: undefined });
    send(ask ?? t(`coach.about.${about.kind}`), about);
  });

  useEffect(() => {
    if (ask || about) onAsked();
  }, [ask, about]);
}
