import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import type { ComposerStep } from '../../types';
import { COMPOSER_STEPS } from '../../utils/composerSteps';
import { SegmentBar } from '../SegmentBar';

interface ComposerHeaderProps {
  step: ComposerStep;
  onBack: () => void;
  onClose: () => void;
  /** IconButtons of the step. */
  children: ReactNode;
}

export function ComposerHeader({
  step,
  onBack,
  onClose,
  children,
}: ComposerHeaderProps): ReactNode {
  const title = strings.postcards.steps[step];
  const stepNumber = COMPOSER_STEPS.indexOf(step) + 1;
  return (
    <>
      {stepNumber === 1 ? (
        <NavigationBar title={title} leading="close" onLeadingPress={onClose} />
      ) : (
        <NavigationBar
          title={title}
          onLeadingPress={onBack}
          trailing={
            <View style={styles.actions}>
              {children}
              <IconButton icon={X} label={strings.common.close} onPress={onClose} />
            </View>
          }
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={strings.postcards.stepProgress(stepNumber, COMPOSER_STEPS.length)}
        style={styles.progress}
      >
        <SegmentBar segmentCount={COMPOSER_STEPS.length} filledCount={stepNumber} color="accent" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  progress: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
