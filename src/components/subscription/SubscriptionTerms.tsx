import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { STORE_DETAILS } from '../../services/billing/storeDetails';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles';
import { AppText } from '../ui';

/** The renewal statement and the links that the stores require beside a subscription offer. */
export function SubscriptionTerms() {
  const navigation = useNavigation();
  const { billing, openExternalUrl } = useServices();
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.terms}>
      Renews automatically until cancelled.{' '}
      <TermsLink
        label="Terms"
        onPress={() => openExternalUrl(STORE_DETAILS[billing.store].termsUrl)}
      />
      {'\u00a0·\u00a0'}
      <TermsLink label="Privacy" onPress={() => navigation.navigate('Legal')} />
    </AppText>
  );
}

function TermsLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <AppText
      accessibilityRole="link"
      variant="caption"
      color="textBody"
      onPress={onPress}
      style={styles.link}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  terms: { paddingBottom: spacing.md },
  link: { textDecorationLine: 'underline' },
});
