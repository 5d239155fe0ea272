import { OfflineBanner, Screen } from '../../components/ui';

export function FeedScreen() {
  return (
    <Screen isTab>
      <OfflineBanner />
    </Screen>
  );
}
