import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LEGAL_DOCUMENTS } from '../../components/settings/legalDocuments';
import { OperatorContactRow } from '../../components/settings/OperatorContactRow';
import { AppText, Panel, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

const SEGMENTS = [
  { value: 'privacy', label: 'Privacy notice' },
  { value: 'rules', label: 'Community rules' },
] as const;

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const [documentName, setDocumentName] = useState(route.params?.document ?? 'privacy');
  const { summary, sections } = LEGAL_DOCUMENTS[documentName];

  return (
    <Screen>
      <ScreenHeader title="Privacy and rules" />
      <SegmentedControl
        segments={SEGMENTS}
        value={documentName}
        onChange={setDocumentName}
        style={styles.segments}
      />
      <ScrollView key={documentName} contentContainerStyle={styles.content}>
        <AppText variant="headlineLarge" color="textStrong">
          {summary}
        </AppText>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText accessibilityRole="header" variant="headline">
              {heading}
            </AppText>
            <AppText color="textBody">{text}</AppText>
          </View>
        ))}
        <Panel>
          <OperatorContactRow />
        </Panel>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.gutter },
  section: { gap: spacing.xs },
});
