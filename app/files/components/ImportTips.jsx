// Where to get workout files, and what an import takes.
import { MAX_FILES_IN_ARCHIVE } from '@passada/domain/files/limits';

import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useText } from '../../../src/hooks/useText';

const ICONS = { history: 'time', original: 'watch', many: 'albums', twice: 'git-merge' };
const LIMITS = { files: MAX_FILES_IN_ARCHIVE };

export default function ImportTips() {
  const { t } = useText();
  return (
    <List>
      {Object.entries(ICONS).map(([tip, icon]) => (
        <ListRow
          key={tip}
          icon={icon}
          title={t(`files.tips.${tip}.title`)}
          detail={t(`files.tips.${tip}.detail`, LIMITS)}
        />
      ))}
    </List>
  );
}
