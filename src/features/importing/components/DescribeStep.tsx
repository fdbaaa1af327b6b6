import { type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_DESCRIPTION_LENGTH } from '@/lib/limits';
import { Button } from '@/shared/components/Button';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { TextField } from '@/shared/components/TextField';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { useImportAction } from '../hooks/useImportAction';
import { getDescriptionError } from '../schema';
import type { ImportStore } from '../services/importStore';
import type { DraftChanges, SpotDraft } from '../types';
import { DraftLocationRow } from './DraftLocationRow';
import { DraftPreview } from './DraftPreview';
import { DraftStrip } from './DraftStrip';
import { DraftTimeRow } from './DraftTimeRow';

const texts = strings.importing.describe;

interface DescribeStepProps {
  store: ImportStore;
  draft: SpotDraft;
}

function DraftFields({ store, draft }: DescribeStepProps): ReactNode {
  const { drafts, draftIndex, trip } = useStore(store);
  const scrollViewRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const inputOffsetYRef = useRef(0);
  const isRemovable = drafts.length > 1 && !draft.savedSpot;

  function changeDraft(changes: DraftChanges): void {
    store.changeDraft(draft.id, changes);
  }

  // The keyboard shrinks the ScrollView, which would leave the field below its bottom edge.
  function revealFocusedInput(): void {
    if (inputRef.current?.isFocused()) {
      scrollViewRef.current?.scrollTo({ y: inputOffsetYRef.current - spacing.sm });
    }
  }

  const rowProps = { draft, drafts, trip, onChange: changeDraft };
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={revealFocusedInput}
      contentContainerStyle={styles.fields}
    >
      <DraftPreview
        draft={draft}
        onEdit={store.openEditor}
        onRemove={isRemovable ? store.removeCurrentDraft : undefined}
      />
      {drafts.length > 1 && (
        <DraftStrip drafts={drafts} currentIndex={draftIndex} onSelect={store.openDescribe} />
      )}
      <View onLayout={({ nativeEvent }) => (inputOffsetYRef.current = nativeEvent.layout.y)}>
        <TextField
          key={draft.id}
          ref={inputRef}
          label={texts.descriptionLabel}
          isLabelHidden
          placeholder={texts.descriptionPlaceholder}
          multiline
          characterLimit={MAX_DESCRIPTION_LENGTH}
          value={draft.description}
          error={getDescriptionError(draft.description)}
          onChangeText={(description) => changeDraft({ description })}
        />
      </View>
      <ListSection key={draft.id}>
        <DraftTimeRow {...rowProps} />
        <DraftLocationRow {...rowProps} />
      </ListSection>
    </ScrollView>
  );
}

export function DescribeStep({ store, draft }: DescribeStepProps): ReactNode {
  const { drafts, draftIndex } = useStore(store);
  const saveDraft = useImportAction(store.saveDraft);
  const saveAll = useImportAction(store.saveAll);
  const hasOtherUnsavedDraft = drafts.some((other) => other !== draft && !other.isSaved);

  function submitDraft(): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    saveDraft.mutate(draft.id);
  }

  const saveAllButton = hasOtherUnsavedDraft && (
    <Button variant="link" label={strings.importing.saveAll} onPress={saveAll.mutate} />
  );
  return (
    <Screen
      header={
        <NavigationBar
          title={texts.title(draftIndex + 1, drafts.length)}
          trailing={saveAllButton}
        />
      }
      footer={
        <Button
          label={hasOtherUnsavedDraft ? texts.nextPhoto : strings.common.save}
          disabled={getDescriptionError(draft.description) !== undefined}
          isBusy={saveDraft.isPending}
          onPress={submitDraft}
        />
      }
    >
      <DraftFields store={store} draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
