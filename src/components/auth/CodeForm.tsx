import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../api';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignInMutations';
import { useSignInFlowStore, type CodeRequest } from '../../store/signInStore';
import { colors } from '../../styles';
import { CODE_LENGTH } from '../../utils/accountSchemas';
import { AppText, Button } from '../ui';
import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { FormError } from './FormError';

interface CodeFormProps {
  codeRequest: CodeRequest;
  /** The parameters of the link that the user opened. */
  link?: { email?: string; code?: string };
}

export function CodeForm({ codeRequest, link }: CodeFormProps) {
  const { email, setsPassword } = codeRequest;
  const newPassword = useSignInFlowStore(flow => (setsPassword ? flow.newPassword : undefined));
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const isCodeRejected = describeError(verifyCode.error).code === 'code_invalid';
  const confirmation =
    requestCode.isSuccess && code === '' ? "We've sent you a new code" : undefined;
  useAnnouncement(confirmation);

  const showError = (error: Error) => setErrorMessage(describeError(error).message);

  function enterCode(nextCode: string) {
    if (verifyCode.isPending) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate({ email, code: nextCode, newPassword }, { onError: showError });
    }
  }

  function requestNewCode() {
    enterCode('');
    requestCode.mutate(codeRequest, { onError: showError });
  }

  const enterLinkCode = useEffectEvent(() => {
    // A link for another address would sign this phone in to its sender's account.
    if (link?.email === email) {
      enterCode(String(link.code ?? ''));
    } else {
      setErrorMessage('That link is for another e-mail address');
    }
  });
  useEffect(() => {
    if (link) {
      enterLinkCode();
    }
  }, [link]);

  return (
    <>
      <AuthHeading icon={MailOpen} title={'Check your e\u2011mail'}>
        Tap the link or enter the code we sent to <AppText color="textStrong">{email}</AppText>
      </AuthHeading>
      <CodeInput code={code} isInvalid={isCodeRejected} onChange={enterCode} />
      <FormError message={errorMessage} />
      {verifyCode.isPending && (
        <ActivityIndicator accessibilityLabel="Checking the code" color={colors.textMuted} />
      )}
      {confirmation ? (
        <AppText variant="caption" color="brand" align="center">
          {confirmation}
        </AppText>
      ) : null}
      {verifyCode.isError && !isCodeRejected && (
        <Button label="Try again" onPress={() => enterCode(code)} />
      )}
      <Button
        label="Send a new code"
        variant="link"
        size="medium"
        isLoading={requestCode.isPending}
        disabled={verifyCode.isPending}
        onPress={requestNewCode}
      />
    </>
  );
}
