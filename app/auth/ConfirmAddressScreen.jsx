// Confirms by code an address that the provider doesn't vouch for, so one person has one account.
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useMe } from '../../src/hooks/account/useMe';
import { useRequestCode } from '../../src/hooks/account/useSignIn';
import { useSignOut } from '../../src/hooks/account/useSignOut';
import { useText } from '../../src/hooks/useText';
import CodeForm from './components/CodeForm';
import Outcome from './components/Outcome';

export default function ConfirmAddressScreen() {
  const { t } = useText();
  const email = useMe().data?.claimedEmail;
  const request = useRequestCode();
  const signOut = useSignOut();

  return (
    <Screen title={t('signIn.confirm.title')} source="account" onBack={null} offlineMessage={null}>
      <Card large>
        {request.isSuccess ? (
          <CodeForm email={email} leaveLabel={t('common.signOut')} onLeave={signOut.mutate} />
        ) : (
          <>
            <Text tone="soft">{t('signIn.confirm.message', { email })}</Text>
            <Outcome request={request} />
            <Button
              label={t('signIn.sendCode')}
              busy={request.isPending}
              onPress={() => request.mutate({ email })}
            />
            <Button variant="plain" label={t('common.signOut')} onPress={signOut.mutate} />
          </>
        )}
      </Card>
    </Screen>
  );
}
