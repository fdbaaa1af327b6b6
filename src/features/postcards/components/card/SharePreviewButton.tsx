import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAdapters } from '@/lib/runtime';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

interface SharePreviewButtonProps {
  previewRef: RefObject<View | null>;
}

export function SharePreviewButton({ previewRef }: SharePreviewButtonProps): ReactNode {
  const { sharing } = useAdapters();
  const { mutate: sharePreview, isPending } = useMutation({
    async mutationFn() {
      const uri = await captureRef(previewRef, { format: 'jpg', quality: 0.92 });
      await sharing.shareFile(uri, 'image/jpeg');
    },
    onError: useErrorToast(),
  });
  return (
    <IconButton
      icon={Share}
      label={strings.postcards.preview.share}
      disabled={isPending}
      onPress={sharePreview}
    />
  );
}
