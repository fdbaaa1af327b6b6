import Blend from 'lucide-react-native/icons/blend';
import Crop from 'lucide-react-native/icons/crop';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';

import type { EditorTool } from '../types';

const TOOL_ICONS: Record<EditorTool, IconComponent> = {
  filters: Blend,
  adjust: SlidersHorizontal,
  crop: Crop,
};

interface ToolTabsProps {
  selectedTool: EditorTool;
  onSelect: (tool: EditorTool) => void;
}

export function ToolTabs({ selectedTool, onSelect }: ToolTabsProps): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {(Object.keys(TOOL_ICONS) as EditorTool[]).map((tool) => {
        const color = tool === selectedTool ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={tool}
            role="tab"
            aria-selected={tool === selectedTool}
            onPress={() => onSelect(tool)}
            style={styles.tab}
          >
            <Icon icon={TOOL_ICONS[tool]} size={24} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {strings.editor.tools[tool]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xl },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
  },
});
