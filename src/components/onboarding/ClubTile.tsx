import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Topic } from '../../api';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../styles';
import { getShortName } from '../../utils/topics';
import { ClubShield } from '../artwork';
import { AppText, Icon, Skeleton, SkeletonBlock, Touchable } from '../ui';

export const CLUB_TILE_MARGIN = spacing.gap / 2;
const TILE_HEIGHT = 108;
const SKELETON_TILE_COUNT = 12;

interface ClubTileProps {
  club: Topic;
  isSelected: boolean;
  onToggle: (club: Topic) => void;
}

export const ClubTile = memo(({ club, isSelected, onToggle }: ClubTileProps) => (
  <Touchable
    accessibilityRole="checkbox"
    accessibilityLabel={club.name}
    aria-checked={isSelected}
    onPress={() => onToggle(club)}
    style={[styles.tile, isSelected && styles.selectedTile]}
  >
    <ClubShield topic={club} size={48} />
    <View style={styles.name}>
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.nameText}
      >
        {getShortName(club)}
      </AppText>
    </View>
    {isSelected && (
      <View style={styles.checkMark}>
        <Icon icon={Check} size={13} color="onPrimary" strokeWidth={3} />
      </View>
    )}
  </Touchable>
));

export function ClubGridSkeleton() {
  return (
    <Skeleton accessibilityLabel="Loading clubs" style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <SkeletonBlock height={TILE_HEIGHT} radius={radii.cover} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    margin: CLUB_TILE_MARGIN,
    padding: 6,
    paddingTop: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.control },
  name: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  nameText: { lineHeight: 16 },
  checkMark: {
    position: 'absolute',
    top: 7,
    right: 7,
    padding: 3.5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.33%', padding: CLUB_TILE_MARGIN },
});
