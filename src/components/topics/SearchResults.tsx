import { memo } from 'react';
import { searchTopics } from '../../curriculum/searchTopics';
import { useDisplay } from '../../hooks/useDisplay';
import { ChalkText } from '../common/ChalkText';
import { EmptyState } from '../common/EmptyState';
import { TopicList } from './TopicList';

interface SearchResultsProps {
  query: string;
}

export const SearchResults = memo(function SearchResults({
  query,
}: SearchResultsProps) {
  const { translate } = useDisplay();
  if (query === '') {
    return (
      <EmptyState
        icon="magnify"
        title={translate('search.promptTitle')}
        message={translate('search.promptMessage')}
      />
    );
  }
  const topics = searchTopics(query);
  if (topics.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={translate('search.emptyTitle', { query })}
        message={translate('search.emptyMessage')}
      />
    );
  }
  return (
    <TopicList
      showsGrades
      topics={topics}
      header={
        <ChalkText accessibilityLiveRegion="polite" size={13} color="dim">
          {translate('search.count', { count: topics.length })}
        </ChalkText>
      }
    />
  );
});
