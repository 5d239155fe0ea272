import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, TextButton } from '../ui';

/** The AdService's card until an ad network is chosen. */
export function PlaceholderAdCard() {
  const navigation = useNavigation();
  return (
    <View testID="ad-card" style={styles.card}>
      <View style={styles.badge}>
        <AppText variant="chip" weight="semiBold" color="textBody">
          Ad
        </AppText>
      </View>
      <AppText variant="caption" color="textBody" style={styles.message}>
        Ads keep Swoop free
      </AppText>
      <TextButton
        label="Remove ads"
        weight="semiBold"
        onPress={() => navigation.navigate('Subscription')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.gap,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.controlActive,
  },
  message: { flex: 1 },
});
