import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BookOpen from 'lucide-react-native/icons/book-open';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { DISPLAY_NAME_FIELD_PROPS } from '../../components/auth/fieldProps';
import { FormError } from '../../components/auth/FormError';
import {
  Button,
  FormScreen,
  FormTextField,
  Panel,
  PanelRow,
  ScreenHeader,
} from '../../components/ui';
import { useDisplayNameForm } from '../../hooks/useDisplayNameForm';
import { spacing } from '../../styles';

export function ChooseNameScreen() {
  const navigation = useNavigation();
  const { form, submitForm, isPending } = useDisplayNameForm({ acceptsRules: true });
  return (
    <FormScreen
      header={<ScreenHeader leading="close" />}
      footer={<Button label="Accept rules and join" isLoading={isPending} onPress={submitForm} />}
    >
      <AuthHeading icon={AtSign} title="Choose your name">
        This is the name other fans will see. Your e-mail address stays private.
      </AuthHeading>
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        hint="You can change it later"
      />
      <FormError message={form.formState.errors.root?.message} />
      <View style={styles.rules}>
        <Panel title="Community rules">
          <PanelRow
            icon={Handshake}
            label="Keep it about football"
            description="No abuse, hate or threats"
          />
          <PanelRow
            icon={ShieldCheck}
            label="Be yourself"
            description="No spam, scams or impersonation"
          />
          <PanelRow
            icon={BookOpen}
            label="Read the full rules"
            onPress={() => navigation.navigate('Legal', { document: 'rules' })}
          />
        </Panel>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  rules: { marginTop: spacing.gap },
});
