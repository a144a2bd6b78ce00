// What a pain is like, and how much it hurts. Chest pain warns before anything is sent.
import { useState } from 'react';

import Banner from '../../../../src/components/ui/Banner';
import List from '../../../../src/components/ui/List';
import SwitchRow from '../../../../src/components/ui/SwitchRow';
import Text from '../../../../src/components/ui/Text';
import { useText } from '../../../../src/hooks/useText';
import Answers from './Answers';

const NO_SIGNS = { changesGait: false, atRest: false, onBone: false };
const LEVELS = Array.from({ length: 10 }, (_, at) => ({ level: at + 1, label: String(at + 1) }));

export default function PainQuestion({ change: { place }, propose }) {
  const { t } = useText();
  const [signs, setSigns] = useState(NO_SIGNS);
  return (
    <>
      {place === 'chest' ? (
        <Banner
          tone="danger"
          icon="medkit"
          title={t('coach.seekCare')}
          message={t('changeWeek.pain.chestWarning')}
        />
      ) : (
        <List
          title={t('changeWeek.pain.signsTitle', { place: t(`changeWeek.pain.places.${place}`) })}
        >
          {Object.keys(NO_SIGNS).map((sign) => (
            <SwitchRow
              key={sign}
              title={t(`changeWeek.pain.signs.${sign}`)}
              value={signs[sign]}
              onChange={(isSo) => setSigns({ ...signs, [sign]: isSo })}
            />
          ))}
        </List>
      )}
      <Answers
        label={t('changeWeek.pain.question')}
        answers={LEVELS}
        disabled={propose.isPending}
        onChoose={({ level }) => propose.mutate({ kind: 'pain', place, level, ...signs })}
      />
      <Text variant="caption" tone="secondary">
        {t('changeWeek.pain.hint')}
      </Text>
    </>
  );
}
