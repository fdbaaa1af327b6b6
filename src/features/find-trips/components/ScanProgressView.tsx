import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { goBack } from '@/shared/utils/navigation';

import type { DatedAsset, ScanProgress } from '../types';
import { PaperPostmark } from './PaperPostmark';
import { PhotoFan } from './PhotoFan';

/** The photos change this many times in a scan, so that loading them does not slow it. */
const PREVIEW_STEP_COUNT = 10;
const MIN_PREVIEW_ASSET_COUNT = 3;

const texts = strings.findTrips.scan;

function listPreviewAssets({ assets, fraction }: ScanProgress): DatedAsset[] {
  const assetCount = Math.max(MIN_PREVIEW_ASSET_COUNT, assets.length / PREVIEW_STEP_COUNT);
  const steppedFraction = Math.floor(fraction * PREVIEW_STEP_COUNT) / PREVIEW_STEP_COUNT;
  const startIndex = Math.floor(steppedFraction * Math.max(0, assets.length - assetCount));
  return assets.slice(startIndex, startIndex + assetCount);
}

interface ScanProgressViewProps {
  progress: ScanProgress;
}

/** Shows photos from the part of the library that the scan has reached, postmarked with its year. */
export function ScanProgressView({ progress }: ScanProgressViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const previewAssets = listPreviewAssets(progress);
  const [firstAsset] = previewAssets;
  return (
    <>
      <ScrollArea>
        <View style={styles.content}>
          <View style={styles.illustration}>
            <PhotoFan assets={previewAssets} photoWidth={100} />
            {firstAsset && (
              <View style={styles.postmark}>
                <PaperPostmark
                  size={92}
                  topText={strings.common.appName}
                  centerText={texts.shortYear(new Date(firstAsset.createdAtMs).getFullYear())}
                  bottomText={strings.common.airMail}
                />
              </View>
            )}
          </View>
          <View style={styles.column}>
            <Text role="heading" variant="title" align="center">
              {texts.title}
            </Text>
            <Text color="textSecondary" align="center">
              {firstAsset ? texts.reading(progress.assets.length) : texts.opening}
            </Text>
          </View>
          <View style={styles.column}>
            <ProgressBar label={texts.title} fraction={progress.fraction} />
          </View>
        </View>
      </ScrollArea>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={styles.privacy}>
          <Icon icon={Lock} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.privacyText}>
            {texts.privacy}
          </Text>
        </View>
        <Button label={strings.common.cancel} variant="secondary" onPress={goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  illustration: { paddingBottom: 52 },
  postmark: { position: 'absolute', right: -spacing.xl, bottom: 0 },
  column: { width: '80%', maxWidth: 320, gap: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
