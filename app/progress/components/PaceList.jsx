// The paces that today's fitness gives each kind of running.
import { PACE_NAMES } from '@passada/domain/fitness';

import Figure from '../../../src/components/ui/Figure';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';

export default function PaceList({ paces }) {
  const { t, format } = useText();
  return (
    <List title={t('fitness.pacesTitle')}>
      {PACE_NAMES.map((name) => (
        <ListRow
          key={name}
          title={t(`fitness.paces.${name}`)}
          detail={t(`fitness.paceUses.${name}`)}
        >
          <Figure
            variant="figureSmall"
            {...format.parts.target({ kind: 'speed', ...paces[name] })}
          />
        </ListRow>
      ))}
    </List>
  );
}
