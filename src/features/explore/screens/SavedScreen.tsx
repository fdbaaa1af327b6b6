import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { TabHeader } from '@/shared/components/TabHeader';
import { strings } from '@/shared/constants/strings';

import { ListingList } from '../components/ListingList';
import { useSavedTrips } from '../hooks/useTripLists';

export function SavedScreen(): ReactNode {
  const query = useSavedTrips();
  const { title, emptyTitle, emptyMessage } = strings.explore.saved;
  return (
    <Screen header={<TabHeader title={title} />}>
      <ListingList
        trips={query.data}
        query={query}
        emptyState={
          <EmptyState icon={Bookmark} title={emptyTitle} message={emptyMessage}>
            <Button
              label={strings.explore.goToExplore}
              onPress={() => router.navigate('/explore')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
