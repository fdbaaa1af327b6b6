import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { useAdapters } from '@/lib/runtime';
import { Icon } from '@/shared/components/Icon';
import { ListRow, type ListRowProps } from '@/shared/components/ListRow';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

interface WebLinkRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  url: string;
}

export function WebLinkRow({ url, ...props }: WebLinkRowProps): ReactNode {
  const { sharing } = useAdapters();
  const showError = useErrorToast();
  return (
    <ListRow
      {...props}
      trailing={<Icon icon={ArrowUpRight} size={18} />}
      onPress={() => void sharing.openUrl(url).catch(showError)}
    />
  );
}
