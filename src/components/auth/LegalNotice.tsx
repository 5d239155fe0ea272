import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import type { LegalDocumentName } from '../settings/legalDocuments';
import { AppText } from '../ui';

export function LegalNotice() {
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.notice}>
      By continuing you accept the <LegalLink document="rules" label="community rules" /> and{' '}
      <LegalLink document="privacy" label="privacy notice" />.
    </AppText>
  );
}

function LegalLink({ document, label }: { document: LegalDocumentName; label: string }) {
  const navigation = useNavigation();
  return (
    <AppText
      accessibilityRole="link"
      variant="caption"
      weight="medium"
      color="link"
      onPress={() => navigation.navigate('Legal', { document })}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
