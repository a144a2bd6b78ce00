// A button for each identity provider that both this build and the server are set up for.
import Button from '../../../src/components/ui/Button';
import Text from '../../../src/components/ui/Text';
import { useProviders, useProviderSignIn } from '../../../src/hooks/account/useProviderSignIn';
import { useText } from '../../../src/hooks/useText';
import Outcome from './Outcome';

export default function ProviderButtons() {
  const { t } = useText();
  const providers = useProviders();
  const signIn = useProviderSignIn();
  if (!providers.length) return null;

  return (
    <>
      <Text variant="caption" tone="secondary" centred>
        {t('signIn.or')}
      </Text>
      <Outcome request={signIn} />
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t(`signIn.with.${provider}`)}
          busy={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}
