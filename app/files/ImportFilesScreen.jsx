// Imports workout files, and shows how each one is getting on.
import { FlashList } from '@shopify/flash-list';

import Button from '../../src/components/ui/Button';
import EmptyState from '../../src/components/ui/EmptyState';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import { useFileImports } from '../../src/hooks/files/useFileImports';
import { useText } from '../../src/hooks/useText';
import FileResult from './components/FileResult';
import ImportTally from './components/ImportTally';
import ImportTips from './components/ImportTips';
import QueuedFile from './components/QueuedFile';

// New files join at the top, where the list would otherwise keep them just out of sight.
const FOLLOW_TOP = { disabled: true };

export default function ImportFilesScreen() {
  const { t } = useText();
  const { queued, results, pick, discard, retry } = useFileImports();
  const files = [...queued, ...results];
  const choose = (
    <>
      <ErrorBanner error={pick.error} />
      <Button
        icon="folder-open"
        label={t('files.choose')}
        busy={pick.isPending}
        onPress={() => pick.mutate()}
      />
    </>
  );

  return (
    <Screen
      title={t('files.title')}
      source={{ text: t('files.source') }}
      offlineMessage={t('files.offline')}
      scroll={!files.length}
      footer={files.length > 0 && choose}
    >
      {files.length ? (
        <FlashList
          tabIndex={0}
          data={files}
          keyExtractor={(file) => file.id}
          maintainVisibleContentPosition={FOLLOW_TOP}
          ListHeaderComponent={<ImportTally queued={queued} results={results} />}
          renderItem={({ item }) =>
            item.isPending ? (
              <QueuedFile file={item} onDiscard={discard} onRetry={retry} />
            ) : (
              <FileResult file={item} />
            )
          }
        />
      ) : (
        <>
          <EmptyState
            icon="document-attach"
            title={t('files.emptyTitle')}
            message={t('files.empty')}
          >
            {choose}
          </EmptyState>
          <ImportTips />
        </>
      )}
    </Screen>
  );
}
