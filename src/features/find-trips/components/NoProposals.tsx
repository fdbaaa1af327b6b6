import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { strings } from '@/shared/constants/strings';

import type { ScanResult } from '../types';

const texts = strings.findTrips.empty;

function getExplanation(result: ScanResult): ComponentProps<typeof EmptyState> {
  if (!result.hasPhotos) return { icon: Images, ...texts.noPhotos };
  if (!result.hasPositions) return { icon: MapPinOff, ...texts.noPositions };
  return { icon: House, ...texts.noTrips };
}

interface NoProposalsProps {
  result: ScanResult;
}

export function NoProposals({ result }: NoProposalsProps): ReactNode {
  return (
    <ScrollArea>
      <EmptyState {...getExplanation(result)}>
        <Button label={strings.trips.empty.action} onPress={() => router.replace('/trips/new')} />
      </EmptyState>
    </ScrollArea>
  );
}
