import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/artwork';
import { WelcomeArtwork } from '../../components/onboarding/WelcomeArtwork';
import { AppText, Button, TextButton } from '../../components/ui';
import { useFinishOnboarding } from '../../hooks/useFinishOnboarding';
import type { RootScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../styles';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  // The artwork extends under the status bar, so this screen applies the insets itself.
  const insets = useSafeAreaInsets();
  const finishOnboarding = useFinishOnboarding();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.artwork}>
          <View style={StyleSheet.absoluteFill}>
            <WelcomeArtwork />
          </View>
        </View>
        <View style={styles.introduction}>
          <Logo size={56} />
          <AppText
            accessibilityRole="header"
            variant="display"
            color="textStrong"
            align="center"
            allowFontScaling={false}
          >
            {'Every transfer.\nOne story each.'}
          </AppText>
          <AppText color="textMuted" align="center">
            Swoop reads Europe's football press, merges the repeats and ranks what matters.
          </AppText>
        </View>
      </ScrollView>
      <Button
        label="Get started"
        onPress={() => navigation.navigate('ChooseClubs')}
        style={styles.startButton}
      />
      <View style={[styles.skipButton, { top: insets.top + spacing.xs }]}>
        <TextButton label="Skip" color="textBody" onPress={finishOnboarding} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  artwork: { flexGrow: 6, minHeight: 240 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  startButton: { margin: spacing.gutter },
  skipButton: { position: 'absolute', right: spacing.gutter },
});
