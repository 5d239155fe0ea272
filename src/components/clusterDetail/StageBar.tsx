import { StyleSheet, View } from 'react-native';
import type { Stage } from '../../api';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { getStageColor, STAGE_LABELS } from '../../utils/stages';
import { AppText } from '../ui';

export function StageBar({ stage }: { stage: Stage }) {
  const isCancelled = stage === 'cancelled';
  const steps: Stage[] = [
    'rumour',
    'negotiating',
    'agreed',
    isCancelled ? 'cancelled' : 'confirmed',
  ];
  const stageColor = getStageColor(stage);

  return (
    <View accessible role="img" aria-label={`Stage: ${STAGE_LABELS[stage]}`} style={styles.bar}>
      {steps.map((step, index) => {
        const isCurrent = step === stage;
        // A deal can be cancelled at any step, so the earlier ones stay unfilled.
        const isFilled = isCurrent || (!isCancelled && index < steps.indexOf(stage));
        return (
          <View key={step} style={styles.step}>
            <View style={[styles.track, isFilled && { backgroundColor: colors[stageColor] }]} />
            <AppText
              variant="chip"
              weight={isCurrent ? 'semiBold' : 'regular'}
              color={isCurrent ? stageColor : 'textMuted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {STAGE_LABELS[step]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.controlActive },
});
