import type { ReactNode } from 'react';

import { Postmark } from '@/shared/components/Postmark';
import type { ColorName } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';
import { formatMonth } from '@/shared/utils/dateFormat';

import type { VisitedCountry } from '../types';

const STAMP_COLORS: ColorName[] = [
  'accent',
  'stampBlue',
  'stampRose',
  'success',
  'stampTeal',
  'warning',
];
const MAX_ROTATION_DEGREES = 14;

interface CountryStampProps {
  country: VisitedCountry;
  size: number;
}

/** A postmark dated by the first visit. Its colour and rotation depend only on the country. */
export function CountryStamp({
  country: { code, name, firstDate },
  size,
}: CountryStampProps): ReactNode {
  const colors = useColors();
  const hash = code.charCodeAt(0) * 31 + code.charCodeAt(1);
  return (
    <Postmark
      size={size}
      topText={name}
      centerText={code}
      bottomText={formatMonth(firstDate)}
      color={colors[STAMP_COLORS[hash % STAMP_COLORS.length] ?? 'accent']}
      rotationDegrees={(hash % (2 * MAX_ROTATION_DEGREES + 1)) - MAX_ROTATION_DEGREES}
    />
  );
}
