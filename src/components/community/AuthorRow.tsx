import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import { spacing } from '../../styles';
import { Byline } from './Byline';
import { MemberAvatar } from './MemberAvatar';

interface AuthorRowProps {
  author: Member | undefined;
  createdAt: string;
}

export function AuthorRow({ author, createdAt }: AuthorRowProps) {
  return (
    <View style={styles.row}>
      <MemberAvatar member={author} />
      <Byline author={author} createdAt={createdAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
