import { useNavigation } from '@react-navigation/native';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { usePreferencesStore } from '../../store/preferencesStore';
import { sizes, spacing } from '../../styles';
import { Logo } from '../artwork';
import { AppText, IconButton } from '../ui';

export function FeedHeader() {
  const navigation = useNavigation();
  const isCollapsed = usePreferencesStore(state => state.collapsedMode);
  const setCollapsedMode = usePreferencesStore(state => state.setCollapsedMode);
  return (
    <View style={styles.header}>
      <IconButton
        icon={isCollapsed ? LayoutList : Rows3}
        accessibilityLabel={isCollapsed ? 'Turn off collapsed mode' : 'Turn on collapsed mode'}
        onPress={() => setCollapsedMode(!isCollapsed)}
      />
      <View style={styles.brand}>
        <Logo size={30} />
        <AppText
          accessibilityRole="header"
          variant="headlineLarge"
          weight="extraBold"
          color="textStrong"
        >
          Swoop
        </AppText>
      </View>
      <IconButton
        icon={Search}
        accessibilityLabel="Search"
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 5,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
