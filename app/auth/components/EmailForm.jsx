// The first step of sign-in: the address to send a code to.
import { codeRequestSchema } from '@passada/domain/signIn';

import FormField from '../../../src/components/form/FormField';
import TextField from '../../../src/components/form/TextField';
import Button from '../../../src/components/ui/Button';
import Text from '../../../src/components/ui/Text';
import { useRequestCode } from '../../../src/hooks/account/useSignIn';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import Outcome from './Outcome';

export default function EmailForm({ email, onSent }) {
  const { t } = useText();
  const form = useSchemaForm(codeRequestSchema, { email });
  const request = useRequestCode();
  const submit = form.handleSubmit((values) =>
    request.mutate(values, { onSuccess: () => onSent(values.email) }),
  );

  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('signIn.title')}
      </Text>
      <FormField
        form={form}
        name="email"
        as={TextField}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Outcome request={request} />
      <Button label={t('signIn.sendCode')} busy={request.isPending} onPress={submit} />
    </>
  );
}
