import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { EMAIL_FIELD_PROPS } from '../../components/auth/fieldProps';
import { FormError } from '../../components/auth/FormError';
import { LegalNotice } from '../../components/auth/LegalNotice';
import {
  Button,
  FormScreen,
  FormTextField,
  ScreenHeader,
  SegmentedControl,
  TextButton,
} from '../../components/ui';
import { usePasswordSignIn, useRequestCode } from '../../hooks/useSignInMutations';
import type { SignInScreenProps } from '../../navigation/SignInNavigator';
import { useSignInFlowStore } from '../../store/signInStore';
import { spacing } from '../../styles';
import { emailSchema } from '../../utils/accountSchemas';
import { showServerError } from '../../utils/showServerError';

type SignInMethod = 'link' | 'password';

const METHODS = [
  { value: 'link', label: 'E-mail link' },
  { value: 'password', label: 'Password' },
] as const;

const FORM_SCHEMAS = {
  link: z.object({ email: emailSchema, password: z.string() }),
  password: z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') }),
};

export function CredentialsScreen({ navigation }: SignInScreenProps<'Credentials'>) {
  const reason = useSignInFlowStore(flow => flow.reason ?? 'post, vote and comment');
  const [method, setMethod] = useState<SignInMethod>('link');
  const form = useForm({
    resolver: zodResolver(FORM_SCHEMAS[method]),
    defaultValues: { email: '', password: '' },
  });
  const requestCode = useRequestCode();
  const passwordSignIn = usePasswordSignIn();
  const usesPassword = method === 'password';
  const isPending = requestCode.isPending || passwordSignIn.isPending;

  const submitForm = form.handleSubmit(({ email, password }) => {
    const onError = (error: Error) => showServerError(form, error);
    if (usesPassword) {
      passwordSignIn.mutate({ email, password }, { onError });
    } else {
      requestCode.mutate(
        { email, setsPassword: false },
        { onError, onSuccess: () => navigation.navigate('EnterCode') },
      );
    }
  });

  function selectMethod(nextMethod: SignInMethod) {
    form.clearErrors();
    setMethod(nextMethod);
  }

  function openNewPassword(purpose: 'create' | 'reset') {
    navigation.navigate('NewPassword', { purpose, email: form.getValues('email') });
  }

  return (
    <FormScreen header={<ScreenHeader leading="close" />}>
      <AuthHeading title="Join the conversation">
        {`Sign in to ${reason}. Your follows and saved stories come with you.`}
      </AuthHeading>
      <SegmentedControl segments={METHODS} value={method} onChange={selectMethod} />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        textContentType={usesPassword ? 'username' : 'emailAddress'}
        returnKeyType={usesPassword ? 'next' : 'send'}
        submitBehavior={usesPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submitForm}
      />
      {usesPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      <FormError message={form.formState.errors.root?.message} />
      <Button
        label={usesPassword ? 'Sign in' : 'Send me a link'}
        isLoading={isPending}
        onPress={submitForm}
      />
      {usesPassword && (
        <View style={styles.passwordActions}>
          <TextButton label="Forgot password?" onPress={() => openNewPassword('reset')} />
          <TextButton label="Create an account" onPress={() => openNewPassword('create')} />
        </View>
      )}
      <LegalNotice />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  passwordActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
});
