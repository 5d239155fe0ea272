import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Cluster } from '../../api';
import { colors, durationsMs, radii, sizes } from '../../styles';
import { upgradeToHttps } from '../../utils/urls';
import { DrawnCover } from './DrawnCover';

interface ClusterCoverProps {
  cluster: Pick<Cluster, 'topics' | 'personName'>;
  imageUrl?: string;
  variant: 'cover' | 'thumbnail';
  style?: StyleProp<ViewStyle>;
}

/** The publisher's photo over a drawn cover, which stays visible until the photo has loaded. */
export function ClusterCover({ cluster, imageUrl, variant, style }: ClusterCoverProps) {
  return (
    <View testID="cluster-cover" style={[styles.frame, styles[variant], style]}>
      <DrawnCover topics={cluster.topics} personName={cluster.personName} variant={variant} />
      {/* The key resets the opacity when a list recycles the row. */}
      {imageUrl ? <FadeInImage key={imageUrl} imageUrl={imageUrl} /> : null}
    </View>
  );
}

function FadeInImage({ imageUrl }: { imageUrl: string }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.Image
      testID="cluster-photo"
      accessibilityIgnoresInvertColors
      source={{ uri: upgradeToHttps(imageUrl) }}
      fadeDuration={0}
      resizeMethod="resize"
      onLoad={() => opacity.set(withTiming(1, { duration: durationsMs.normal }))}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  cover: { height: sizes.coverHeight, borderRadius: radii.cover },
  thumbnail: {
    width: sizes.thumbnailWidth,
    height: sizes.thumbnailHeight,
    borderRadius: radii.thumbnail,
  },
});
