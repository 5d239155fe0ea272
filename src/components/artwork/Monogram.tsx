import { StyleSheet, View } from 'react-native';
import { monogramColors, radii } from '../../styles';
import { AppText } from '../ui';

const HASH_MODULUS = 65_521;

interface MonogramProps {
  /** Selects the colour. */
  id: string;
  name: string;
  size: number;
}

export function Monogram({ id, name, size }: MonogramProps) {
  const [initial = '?'] = name.replace(/^the\s+/i, '').trim();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getMonogramColor(id) }]}
    >
      <AppText
        allowFontScaling={false}
        color="textStrong"
        weight="bold"
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

export function getMonogramColor(id: string): string {
  const hash = Array.from(id).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return monogramColors[hash % monogramColors.length];
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
