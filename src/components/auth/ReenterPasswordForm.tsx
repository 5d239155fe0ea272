import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSignInFlowStore } from '../../store/signInStore';
import { newPasswordSchema } from '../../utils/accountSchemas';
import { AppText, Button, FormTextField } from '../ui';
import { AuthHeading } from './AuthHeading';
import { NEW_PASSWORD_FIELD_PROPS } from './fieldProps';

const formSchema = z.object({ newPassword: newPasswordSchema });

/** Asks for the new password when a link arrives after the screens that held it have closed. */
export function ReenterPasswordForm({ email }: { email: string }) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const submitForm = form.handleSubmit(values => useSignInFlowStore.setState(values));
  return (
    <>
      <AuthHeading icon={KeyRound} title="One more step">
        Enter the password you want for <AppText color="textStrong">{email}</AppText>
      </AuthHeading>
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Continue" onPress={submitForm} />
    </>
  );
}
