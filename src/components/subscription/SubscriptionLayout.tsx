import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles';
import { Logo } from '../artwork';
import { AppText, Icon } from '../ui';

/** In a shorter window, the logo and benefits would move the primary button off the screen. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

const BENEFITS = [
  'No ads in any feed',
  'Supports independent development',
  'Cancel any time in your store account',
];

interface SubscriptionLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Aligned to the bottom of the screen when the content fits. */
  footer: ReactNode;
}

export function SubscriptionLayout({ title, subtitle, children, footer }: SubscriptionLayoutProps) {
  const isFullLayout = useWindowDimensions().height >= MIN_FULL_LAYOUT_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View style={styles.heading}>
        {isFullLayout && <Logo size={72} />}
        <AppText
          accessibilityRole="header"
          variant="title"
          color="textStrong"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {subtitle}
        </AppText>
      </View>
      {isFullLayout && <BenefitList />}
      {children}
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

function BenefitList() {
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} size={20} color="brand" strokeWidth={2.4} />
          <AppText color="textBody" style={styles.benefitText}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  heading: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  title: { marginTop: 6 },
  benefits: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  benefitText: { flex: 1 },
  footer: { marginTop: 'auto', paddingTop: spacing.gutter, gap: spacing.gap },
});
