import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSessionStore } from '../store/sessionStore';
import { displayNameSchema } from '../utils/accountSchemas';
import { showServerError } from '../utils/showServerError';
import { useUpdateProfile } from './useAccountMutations';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormOptions {
  /** True where the submit button also accepts the community rules. */
  acceptsRules?: boolean;
}

export function useDisplayNameForm({ acceptsRules }: DisplayNameFormOptions = {}) {
  const displayName = useSessionStore(state => state.profile?.displayName ?? '');
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const { mutate, isPending, isSuccess } = useUpdateProfile();
  const submitForm = form.handleSubmit(values =>
    mutate({ ...values, acceptsRules }, { onError: error => showServerError(form, error) }),
  );
  return { form, submitForm, isPending, isSaved: isSuccess };
}
