import type { Position } from '@/lib/geometry';

/** The position of another photo. Without `placeName`, its name is looked up. */
export type NearbyPosition = Position & { placeName?: string | null };

export type EditableField = 'description' | 'time' | 'location' | 'city';
