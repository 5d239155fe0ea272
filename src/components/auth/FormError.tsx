import { StyleSheet, View } from 'react-native';
import { InlineError } from '../ui';

/** A centred error about a whole form. Renders nothing when `message` is absent. */
export function FormError({ message }: { message?: string }) {
  return message ? (
    <View style={styles.container}>
      <InlineError message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
