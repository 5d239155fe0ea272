import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../api';
import { spacing } from '../../styles';
import { Monogram } from '../artwork';
import { AppText, Button, StatusChip } from '../ui';

export function ProfileIdentity({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { id, displayName = '', createdAt, role } = profile;
  return (
    <View style={styles.identity}>
      <Monogram id={id} name={displayName} size={68} />
      <View style={styles.labels}>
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
      <Button
        label="Edit"
        accessibilityLabel="Edit profile"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  labels: { flex: 1 },
  role: { flexDirection: 'row', marginTop: spacing.xs },
});
