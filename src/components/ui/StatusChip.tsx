import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface StatusChipProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
  icon?: IconComponent;
}

export function StatusChip({ label, tone, hasDot = false, icon }: StatusChipProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <Icon icon={icon} size={12} color={foreground} strokeWidth={2.6} />}
      <AppText variant="chip" weight="semiBold" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chipSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
