import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Link from 'lucide-react-native/icons/link';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles';
import { getDisplayHost } from '../../utils/urls';
import { AppText, Icon, Touchable } from '../ui';

export function PostLink({ url, title }: { url: string; title: string }) {
  const navigation = useNavigation();
  const host = getDisplayHost(url);
  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={`Open ${host}`}
      onPress={() => navigation.navigate('ArticleBrowser', { url, title })}
      style={styles.link}
    >
      <Icon icon={Link} size={16} color="link" />
      {/* The end of a host name identifies the site, so a long one loses its start. */}
      <AppText
        variant="bodySmall"
        weight="medium"
        color="link"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.host}
      >
        {host}
      </AppText>
      <Icon icon={ArrowUpRight} size={18} color="placeholder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  host: { flex: 1 },
});
