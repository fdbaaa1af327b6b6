import type { InfiniteData } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/types';

import type { reportFormSchema } from './schema';

export type Author = ApiSchemas['AuthorOutput'];
export type TripListing = ApiSchemas['TripCard'];
export type SaveState = ApiSchemas['SaveState'];
export type PublicTrip = ApiSchemas['SharedTripOutput'] & SaveState;
export type PublicDay = ApiSchemas['SharedDayOutput'];
export type ReportReason = ApiSchemas['ReportInput']['reason'];
export type ReportFormValues = z.input<typeof reportFormSchema>;
export type ExploreSort = 'newest' | 'most_saved';

export interface TripSearch {
  searchText: string;
  sort: ExploreSort;
}

export interface ListingPage {
  items: TripListing[];
  nextCursor: string | null;
}

export type ListingPages = InfiniteData<ListingPage>;
