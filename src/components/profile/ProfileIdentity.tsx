import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../styles';
import { Monogram } from '../artwork';
import { AppText, Button, StatusChip } from '../ui';

export function ProfileIdentity({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.identity}>
      <View style={styles.row}>
        <Monogram id={profile.id} name={profile.displayName ?? ''} size={68} />
        <View style={styles.labels}>{!hasLargeText && <ProfileLabels profile={profile} />}</View>
        <Button
          label="Edit"
          accessibilityLabel="Edit profile"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      {hasLargeText && <ProfileLabels profile={profile} />}
    </View>
  );
}

function ProfileLabels({ profile: { displayName, createdAt, role } }: { profile: Profile }) {
  return (
    <View>
      <AppText variant="headlineLarge" color="textStrong">
        {displayName}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {`Member since ${format(createdAt, 'MMMM yyyy')}`}
      </AppText>
      {role === 'moderator' && (
        <View style={styles.role}>
          <StatusChip label="Moderator" tone="info" icon={ShieldCheck} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  labels: { flex: 1 },
  role: { flexDirection: 'row', marginTop: spacing.xs },
});
