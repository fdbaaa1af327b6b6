import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeviceImage } from '@/features/library';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { SpotDraft } from '../types';

const ITEM_SIZE = 58;
const RING_INSET = 4;
const LEADING_ITEM_COUNT = 2;

interface DraftStripProps {
  drafts: SpotDraft[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** The thumbnails of the import, scrolled to the current one. */
export function DraftStrip({ drafts, currentIndex, onSelect }: DraftStripProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetX = Math.max(0, currentIndex - LEADING_ITEM_COUNT) * ITEM_SIZE;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offsetX, animated: false });
  }, [offsetX]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {drafts.map((draft, index) => (
        <Touchable
          key={draft.id}
          aria-label={strings.importing.describe.thumbnailLabel(index + 1, draft.isSaved)}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === currentIndex && styles.currentItem]}
        >
          <View style={styles.thumbnail}>
            <DeviceImage uri={draft.thumbnailUri} style={StyleSheet.absoluteFill} />
            {draft.isSaved && (
              <View style={styles.savedScrim}>
                <Icon icon={Check} color="onPhoto" />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -RING_INSET },
  content: { paddingHorizontal: spacing.screen - RING_INSET },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderRadius: radius.control,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radius.small, overflow: 'hidden' },
  savedScrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
}));
