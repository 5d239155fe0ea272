import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import { colors, radii } from '../../styles';
import { Monogram } from '../artwork';
import { Icon } from '../ui';

export const AVATAR_SIZE = 32;

/** `member` is undefined for a deleted account. */
export function MemberAvatar({ member }: { member: Member | undefined }) {
  if (member) {
    return <Monogram id={member.id} name={member.displayName} size={AVATAR_SIZE} />;
  }
  return (
    <View style={styles.deleted}>
      <Icon icon={UserRound} size={17} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  deleted: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
