import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../../components/auth/fieldProps';
import { FormError } from '../../components/auth/FormError';
import { LegalNotice } from '../../components/auth/LegalNotice';
import { Button, FormScreen, FormTextField, ScreenHeader } from '../../components/ui';
import { useRequestCode } from '../../hooks/useSignInMutations';
import type { SignInScreenProps } from '../../navigation/SignInNavigator';
import { useSignInFlowStore } from '../../store/signInStore';
import { emailSchema, newPasswordSchema } from '../../utils/accountSchemas';
import { showServerError } from '../../utils/showServerError';

const HEADINGS = {
  create: { icon: UserRoundPlus, title: 'Create your account' },
  reset: { icon: KeyRound, title: 'Reset your password' },
};

const formSchema = z.object({ email: emailSchema, newPassword: newPasswordSchema });

export function NewPasswordScreen({ navigation, route }: SignInScreenProps<'NewPassword'>) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email, newPassword: '' },
  });
  const requestCode = useRequestCode();

  const submitForm = form.handleSubmit(({ email, newPassword }) => {
    useSignInFlowStore.setState({ newPassword });
    requestCode.mutate(
      { email, setsPassword: true },
      {
        onSuccess: () => navigation.navigate('EnterCode'),
        onError: error => showServerError(form, error),
      },
    );
  });

  return (
    <FormScreen header={<ScreenHeader />}>
      <AuthHeading {...HEADINGS[route.params.purpose]}>
        Choose a password, then confirm it's you with the code we e-mail you.
      </AuthHeading>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        onSubmitEditing={submitForm}
      />
      <FormError message={form.formState.errors.root?.message} />
      <Button label="Send me a code" isLoading={requestCode.isPending} onPress={submitForm} />
      <LegalNotice />
    </FormScreen>
  );
}
