import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { PRODUCTS, type Plan } from '../../services/billing/BillingService';
import { computeSavingPercent, formatMonthlyPrice } from '../../services/billing/planPricing';
import { colors, radii, spacing } from '../../styles';
import { AppText, Icon, Skeleton, SkeletonBlock, StatusChip, Touchable } from '../ui';

const OPTION_HEIGHT = 74;
const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  disabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanPicker({ plans, selectedPlan, disabled, onSelect }: PlanPickerProps) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Plans" style={styles.options}>
      {plans.map(plan => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          savingPercent={computeSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <Skeleton accessibilityLabel="Loading plans" style={styles.options}>
      {PRODUCTS.map(({ productId }) => (
        <SkeletonBlock key={productId} height={OPTION_HEIGHT} radius={radii.panel} />
      ))}
    </Skeleton>
  );
}

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PlanOption({ plan, savingPercent, isSelected, disabled, onPress }: PlanOptionProps) {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'textStrong' : 'placeholder'}
      />
      <View style={styles.labels}>
        <View style={styles.nameRow}>
          <AppText variant="section">{PLAN_NAMES[plan.period]}</AppText>
          {savingPercent > 0 && <StatusChip label={`Save ${savingPercent}%`} tone="success" />}
        </View>
        <AppText variant="caption" color="textMuted">
          {plan.period === 'year' ? `${formatMonthlyPrice(plan)} a month` : 'Billed every month'}
        </AppText>
      </View>
      <AppText variant="section">{plan.formattedPrice}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.gap },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.row,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary },
  labels: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
