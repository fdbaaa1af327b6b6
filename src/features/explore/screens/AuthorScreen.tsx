import Ban from 'lucide-react-native/icons/ban';
import Luggage from 'lucide-react-native/icons/luggage';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode } from '@/lib/errors';
import { useUser } from '@/lib/session/hooks';
import { Avatar } from '@/shared/components/Avatar';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { BlockSheet } from '../components/BlockSheet';
import { PagedListingList } from '../components/PagedListingList';
import { UnblockButton } from '../components/UnblockButton';
import { useAuthorTrips } from '../hooks/useTripLists';
import type { Author } from '../types';

const { author: authorStrings, blocking: blockingStrings } = strings.explore;

function AuthorHeader({ author }: { author: Author }): ReactNode {
  return (
    <View style={styles.header}>
      <Avatar user={author} size={64} />
      <View style={styles.names}>
        <Text role="heading" variant="title">
          {author.displayName}
        </Text>
        <Text color="textSecondary">{strings.account.handle.format(author.handle)}</Text>
      </View>
    </View>
  );
}

function BlockButton({ author }: { author: Author }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ban}
        label={blockingStrings.action(author.displayName)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.blockButton}
      />
      {isSheetOpen && <BlockSheet author={author} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface AuthorScreenProps {
  handle: string;
}

export function AuthorScreen({ handle }: AuthorScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const user = useUser();
  const query = useAuthorTrips(handle);
  const { author, isBlocked } = query.data?.pages[0] ?? {};

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen header={<NavigationBar title={authorStrings.title} />}>
        <EmptyState icon={UserRoundX} title={authorStrings.missingTitle} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <NavigationBar
          title={authorStrings.title}
          trailing={
            author && !isBlocked && author.id !== user.id && <BlockButton author={author} />
          }
        />
      }
    >
      <PagedListingList
        query={query}
        ListHeaderComponent={author && <AuthorHeader author={author} />}
        bottomInset={insets.bottom}
        emptyState={
          author && isBlocked ? (
            <EmptyState
              icon={Ban}
              title={blockingStrings.blockedTitle}
              message={blockingStrings.blockedMessage}
            >
              <UnblockButton author={author} variant="secondary" />
            </EmptyState>
          ) : (
            <EmptyState icon={Luggage} title={authorStrings.emptyTitle} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  names: { flex: 1 },
  blockButton: { marginRight: -spacing.md },
});
