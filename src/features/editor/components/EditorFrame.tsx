import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LightStatusBar } from '@/shared/components/LightStatusBar';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { spacing } from '@/shared/constants/theme';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { ThemeContext } from '@/shared/theme/ThemeContext';

export interface EditorFrameProps {
  title: string;
  /** A chip between the title and the photo. */
  accessory?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The Editor's screen, which is dark in either appearance. */
export function EditorFrame({
  title,
  accessory,
  trailing,
  footer,
  onClose,
  children,
}: EditorFrameProps): ReactNode {
  useBackButton(onClose);
  return (
    <ThemeContext value="dark">
      <LightStatusBar />
      <Screen
        header={
          <NavigationBar
            title={title}
            leading="close"
            onLeadingPress={onClose}
            trailing={trailing}
          />
        }
        footer={footer}
      >
        <View style={styles.accessory}>{accessory}</View>
        {children}
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  accessory: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
});
