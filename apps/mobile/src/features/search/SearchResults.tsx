import SearchX from 'lucide-react-native/icons/search-x';

import { CONTENT_TYPES, type ContentType } from '@/components/contentTypes';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';

import { useSearchCatalogInfiniteQuery } from './searchApi';
import { SearchResultCard } from './SearchResultCard';

interface SearchResultsProps {
  query: string;
  type: ContentType | undefined;
  onClearType: () => void;
  onClearQuery: () => void;
  onOpenResult: () => void;
}

export function SearchResults(props: SearchResultsProps) {
  const { query, type } = props;
  const results = useSearchCatalogInfiniteQuery({ q: query, type });

  // Compact, because the keyboard is usually open.
  const emptyState = type ? (
    <EmptyState
      isCompact
      icon={SearchX}
      title={`No ${CONTENT_TYPES[type].pluralName} match`}
      message="There may be something in another format."
      action={{ label: 'Search everything', onPress: props.onClearType }}
    />
  ) : (
    <EmptyState
      isCompact
      icon={SearchX}
      title="No matches"
      message="Try a broader word, or start from a topic."
      action={{ label: 'Browse topics', onPress: props.onClearQuery }}
    />
  );

  return (
    <PagedList
      // A different first result remounts the list, which resets its scroll position.
      key={`${type}/${results.data?.pages[0]?.items[0]?.id}`}
      query={results}
      renderItem={(result) => <SearchResultCard result={result} onOpen={props.onOpenResult} />}
      emptyState={emptyState}
      offlineMessage="Search needs a connection. Your library and downloads still work."
    />
  );
}
