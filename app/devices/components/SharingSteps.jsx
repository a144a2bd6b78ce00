// How a watch that can't be linked shares with the phone's health store.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import IconLine from '../../../src/components/ui/IconLine';
import { useServices } from '../../../src/context/services';
import { useText } from '../../../src/hooks/useText';
import { SHARING_STORES } from '../watchBrands';

export default function SharingSteps({ brand, onImportFiles, onDone }) {
  const { t } = useText();
  const { name } = useServices().healthStore;
  const named = { store: t(`healthSync.stores.${name}`) };

  return (
    <>
      {SHARING_STORES[brand].includes(name) ? (
        <>
          <IconLine icon="share-outline" text={t(`devices.brands.${brand}.share`, named)} />
          <IconLine icon="heart-outline" text={t('devices.which.connect', named)} />
          <IconLine icon="map-outline" text={t('devices.which.routes')} />
        </>
      ) : (
        <IconLine icon="close-circle-outline" text={t('devices.which.otherPhone', named)} />
      )}
      <Banner message={t('devices.which.noSessions')} />
      <Button label={t('common.done')} onPress={onDone} />
      <Button variant="plain" label={t('devices.files.title')} onPress={onImportFiles} />
    </>
  );
}
