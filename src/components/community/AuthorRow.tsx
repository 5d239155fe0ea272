import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api';
import { spacing } from '../../styles';
import { Byline } from './Byline';
import { MemberAvatar } from './MemberAvatar';

interface AuthorRowProps {
  author: Member | undefined;
  createdAt: string;
  /** Aligned with the trailing edge. */
  children: ReactNode;
}

export function AuthorRow({ author, createdAt, children }: AuthorRowProps) {
  return (
    <View style={styles.row}>
      <MemberAvatar member={author} />
      <Byline author={author} createdAt={createdAt} />
      <View style={[styles.row, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  trailing: { marginLeft: 'auto' },
});
