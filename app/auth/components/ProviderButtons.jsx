// A button for each identity provider that both this build and the server are set up for.
import Text from '../../../src/components/ui/Text';
import { useProviders, useProviderSignIn } from '../../../src/hooks/account/useProviderSignIn';
import { useText } from '../../../src/hooks/useText';
import AppleButton from './AppleButton';
import Outcome from './Outcome';
import ProviderButton from './ProviderButton';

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
      {providers.map((provider) => {
        const Button = provider === 'apple' ? AppleButton : ProviderButton;
        return (
          <Button
            key={provider}
            provider={provider}
            busy={signIn.isPending && signIn.variables === provider}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(provider)}
          />
        );
      })}
    </>
  );
}
