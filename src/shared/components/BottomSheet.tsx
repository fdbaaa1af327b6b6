import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '../constants/strings';
import { spacing } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ThemeContext, useThemeScheme } from '../theme/ThemeContext';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ANIMATION_DURATION_MS = 200;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling and margins to the children, such as a list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal sheet. It is open while it is mounted and its screen is focused. */
export function BottomSheet({
  title,
  onClose,
  isFullHeight,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const scheme = useThemeScheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackButton(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!isFocused) return null;

  return (
    <Overlay>
      <ThemeContext value={scheme}>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable aria-hidden onPress={() => onClose()} style={styles.backdrop} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.md }]}
        >
          <Animated.View
            role="dialog"
            onAccessibilityEscape={onClose}
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { paddingBottom: Math.max(insets.bottom, spacing.sm) },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={strings.common.close} onPress={onClose} />
            </View>
            {isFullHeight ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeContext>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
