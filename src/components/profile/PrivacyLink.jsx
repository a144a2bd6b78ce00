// Opens the server's privacy policy, in the athlete's language.
import { PRIVACY_PATH } from '@passada/domain/privacy';
import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '../../context/services';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

export default function PrivacyLink() {
  const { t, language } = useText();
  const address = `${useServices().config.apiUrl}${PRIVACY_PATH}?lang=${language}`;
  const opening = useMutation({ mutationFn: () => openBrowserAsync(address) });
  return (
    <>
      <ErrorBanner error={opening.error} />
      <Button role="link" variant="plain" label={t('privacy.title')} onPress={opening.mutate} />
    </>
  );
}
