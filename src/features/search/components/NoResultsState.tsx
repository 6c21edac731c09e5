import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import type { CategoryFilter } from '../../../domain/search/searchStoredProducts';

export interface NoResultsActions {
  onClearFilter(): void;
  onAddManually(): void;
  onPhotographLabel(): void;
}

interface NoResultsStateProps extends NoResultsActions {
  query: string;
  filter: CategoryFilter;
  /** True when only the products stored on the phone were searched. */
  hasRequestFailed: boolean;
}

function formatNoMatchMessage(query: string): string {
  const advice = query.includes(' ') ? 'Try fewer words, or add' : 'Add';
  return `We couldn’t find “${query}”. ${advice} it with its ingredients and we’ll score it.`;
}

export function NoResultsState({
  query,
  filter,
  hasRequestFailed,
  onClearFilter,
  onAddManually,
  onPhotographLabel,
}: NoResultsStateProps): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={hasRequestFailed ? 'Not saved on this phone' : 'No match yet'}
      message={
        hasRequestFailed
          ? 'You can still add it yourself and get a score straight away.'
          : formatNoMatchMessage(query)
      }
    >
      <ActionButton
        label="Add product manually"
        icon={Plus}
        onPress={onAddManually}
      />
      {!hasRequestFailed && (
        <ActionButton
          label="Photograph the label"
          icon={ScanLine}
          variant="secondary"
          onPress={onPhotographLabel}
        />
      )}
      {filter !== 'all' && (
        <ActionButton
          label="Search all categories"
          variant="plain"
          isCompact
          onPress={onClearFilter}
        />
      )}
    </EmptyState>
  );
}
