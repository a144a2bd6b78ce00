// The second step of sign-in: the code from the e-mail.
import { codeCheckSchema } from '@passada/domain/signIn';

import FormField from '../../../src/components/form/FormField';
import TextField from '../../../src/components/form/TextField';
import Button from '../../../src/components/ui/Button';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useRequestCode, useVerifyCode } from '../../../src/hooks/account/useSignIn';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import Outcome from './Outcome';

export default function CodeForm({ email, leaveLabel, onLeave }) {
  const { t } = useText();
  const form = useSchemaForm(codeCheckSchema, { email, code: '' });
  const verify = useVerifyCode();
  const resend = useRequestCode();

  const submit = form.handleSubmit((values) => {
    resend.reset();
    verify.mutate(values);
  });

  function sendAgain() {
    verify.reset();
    resend.mutate({ email });
  }

  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('signIn.checkMail')}
      </Text>
      <Text tone="soft" aria-live="polite">
        {t(resend.isSuccess ? 'signIn.sentAgain' : 'signIn.sent', { email })}
      </Text>
      <FormField
        form={form}
        name="code"
        as={TextField}
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Outcome request={verify} />
      <Outcome request={resend} />
      <Button label={t('signIn.submit')} busy={verify.isPending} onPress={submit} />
      <Row wrap centred gap="none">
        <Button
          variant="plain"
          label={t('signIn.resend')}
          busy={resend.isPending}
          onPress={sendAgain}
        />
        <Button variant="plain" label={leaveLabel} onPress={onLeave} />
      </Row>
    </>
  );
}
