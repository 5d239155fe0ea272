import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLinkActions } from '../../hooks/useLinkActions';
import { STORE_DETAILS } from '../../services/billing/storeDetails';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../styles';
import { AppText, Touchable } from '../ui';

/** The renewal statement and the links that the stores require beside a subscription offer. */
export function SubscriptionTerms() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { openLinkExternally: openStoreTerms } = useLinkActions({
    title: 'Terms of use',
    url: STORE_DETAILS[billing.store].termsUrl,
  });
  return (
    <View>
      <AppText variant="caption" color="textMuted" align="center">
        Renews automatically until cancelled.
      </AppText>
      <View style={styles.links}>
        <TermsLink label="Terms of use" onPress={openStoreTerms} />
        <TermsLink label="Privacy notice" onPress={() => navigation.navigate('Legal')} />
      </View>
    </View>
  );
}

function TermsLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable accessibilityRole="link" onPress={onPress} style={styles.link}>
      <AppText variant="caption" weight="semiBold" color="textBody">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
