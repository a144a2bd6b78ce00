// "Continue with" an identity provider, in the app's own style.
import Button from '../../../src/components/ui/Button';
import { useText } from '../../../src/hooks/useText';

export default function ProviderButton({ provider, ...props }) {
  const { t } = useText();
  return (
    <Button
      variant="secondary"
      icon={`logo-${provider}`}
      label={t(`signIn.with.${provider}`)}
      {...props}
    />
  );
}
