import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';

import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

import { CardPreview } from '../components/card/CardPreview';
import { SharePreviewButton } from '../components/card/SharePreviewButton';
import { OrderCard } from '../components/list/OrderCard';
import { LoadingScreen } from '../components/LoadingScreen';
import { useOrder } from '../hooks/useOrders';
import { buildOrderCard } from '../utils/postcardContent';

interface OrderScreenProps {
  postcardId: string;
}

export function OrderScreen({ postcardId }: OrderScreenProps): ReactNode {
  const { data: postcard, error, refetch } = useOrder(postcardId);
  const previewRef = useRef<View>(null);
  if (!postcard) return <LoadingScreen error={error} onRetry={refetch} />;

  return (
    <Screen
      isScrollable
      header={
        <NavigationBar
          title={strings.postcards.order.title}
          trailing={<SharePreviewButton previewRef={previewRef} />}
        />
      }
    >
      <OrderCard postcard={postcard} variant="header" />
      <CardPreview ref={previewRef} card={buildOrderCard(postcard)} />
    </Screen>
  );
}
