import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Badge, BadgeRule } from '../../api';
import { colors, type ColorName } from '../../styles';
import { getBadgeCompletion } from '../../utils/community/badges';
import { AppText, Icon, type IconComponent } from '../ui';

export const BADGE_APPEARANCES: Record<BadgeRule, { icon: IconComponent; color: ColorName }> = {
  posts: { icon: PenLine, color: 'brand' },
  comments: { icon: MessageCircle, color: 'link' },
  polls: { icon: ChartColumn, color: 'warning' },
  tags: { icon: Tag, color: 'error' },
};

const STROKE_WIDTH = 3;

/** A badge's icon inside a ring that shows its progress. A higher tier carries its threshold. */
export function BadgeRing({ badge, size }: { badge: Badge; size: number }) {
  const { icon, color } = BADGE_APPEARANCES[badge.rule];
  const completion = getBadgeCompletion(badge);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH };

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle
          {...circleProps}
          stroke={colors.controlActive}
          fill={colors[color]}
          fillOpacity={badge.awardedAt ? 0.14 : 0}
        />
        {completion > 0 && (
          <Circle
            {...circleProps}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * completion, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={size * 0.43} color={badge.awardedAt ? color : 'textMuted'} />
      </View>
      {badge.threshold > 1 && (
        <View style={styles.tierRow}>
          <AppText
            allowFontScaling={false}
            weight="bold"
            color={badge.awardedAt ? 'onPrimary' : 'text'}
            style={[
              styles.tier,
              { backgroundColor: colors[badge.awardedAt ? color : 'controlSelected'] },
            ]}
          >
            {badge.threshold}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  tierRow: { position: 'absolute', left: 0, right: 0, bottom: -4, alignItems: 'center' },
  tier: { overflow: 'hidden', paddingHorizontal: 5, borderRadius: 7, fontSize: 10, lineHeight: 14 },
});
