import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { AppText, Touchable } from '../ui';

/** The whole notice is one touch target: the Legal screen has a tab for each document. */
export function LegalNotice() {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityRole="link"
      onPress={() => navigation.navigate('Legal', { document: 'rules' })}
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
