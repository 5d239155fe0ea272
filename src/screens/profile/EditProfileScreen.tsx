import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Monogram } from '../../components/artwork';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/auth/fieldProps';
import { FormError } from '../../components/auth/FormError';
import {
  Button,
  DiscardDraftGuard,
  FormScreen,
  FormTextField,
  OfflineBanner,
  ScreenHeader,
} from '../../components/ui';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../styles';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const userId = useSessionStore(state => state.profile?.id ?? '');
  const isOnline = useIsOnline();
  const { form, submitForm, isPending, isSaved } = useDisplayNameForm();

  // An effect runs after the render that disables DiscardDraftGuard; a mutation callback runs before it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <FormScreen header={<ScreenHeader title="Edit profile" />}>
      <OfflineBanner message="You're offline. Connect to change your name." hasMargins={false} />
      <View style={styles.avatar}>
        <Monogram id={userId} name={form.watch('displayName')} size={88} />
      </View>
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        hint="Shown on all your posts and comments"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <FormError message={form.formState.errors.root?.message} />
      <Button label="Save" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
      <DiscardDraftGuard
        hasDraft={form.formState.isDirty && !isSaved}
        title="Discard your new name?"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.sm },
});
