// The loading, offline and error states of a query. With data, it renders `children(data)`.
import { useIsOnline } from '../../hooks/useIsOnline';
import { useText } from '../../hooks/useText';
import Banner from './Banner';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

export default function Loaded({ query, skeleton, children }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (error?.status === 404) {
    return <EmptyState icon="search" title={t('states.goneTitle')} message={error.message} />;
  }
  if (data !== undefined) {
    return (
      <>
        {error && isOnline && <Banner icon="cloud-offline-outline" message={t('states.stale')} />}
        {children(data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('states.notSavedTitle')}
        message={t('states.notSaved')}
      />
    );
  }
  if (!error) return <Skeleton heights={skeleton} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('states.errorTitle')}
      message={error.message}
    >
      <Button label={t('common.retry')} busy={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
