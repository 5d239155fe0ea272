import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { AppText, Touchable } from '../ui';

/** One touch target, because both documents are on the Legal screen. */
export function LegalNotice() {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityRole="link"
      onPress={() => navigation.navigate('Legal')}
      style={styles.notice}
    >
      <AppText variant="caption" color="textMuted" align="center">
        {'By continuing you accept the '}
        <AppText variant="caption" color="link">
          community rules
        </AppText>
        {' and '}
        <AppText variant="caption" color="link">
          privacy notice
        </AppText>
        .
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
