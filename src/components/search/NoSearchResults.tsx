import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../ui';

export function NoSearchResults({ searchText }: { searchText: string }) {
  return (
    <EmptyState
      icon={SearchX}
      title={`No results for “${searchText}”`}
      hint="Check the spelling, or try a shorter name."
    />
  );
}
