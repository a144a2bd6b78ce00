// Deletes the account once the athlete has typed the word that confirms it.
import { DELETION_WORD, deletionSchema } from '@passada/domain/deletion';

import FormField from '../form/FormField';
import TextField from '../form/TextField';
import ConfirmSheet from '../ui/ConfirmSheet';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';

export default function DeleteAccountSheet({ message, onClose }) {
  const { t } = useText();
  const form = useSchemaForm(deletionSchema, { confirm: '' });
  const deletion = useDeleteAccount();

  return (
    <ConfirmSheet
      title={t('settings.deletion.title')}
      message={message}
      confirmLabel={t('settings.deletion.confirm')}
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={form.handleSubmit((typed) => deletion.mutate(typed))}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="confirm"
        as={TextField}
        label={t('settings.deletion.typeWord', { word: DELETION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
