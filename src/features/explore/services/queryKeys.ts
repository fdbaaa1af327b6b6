import type { TripSearch } from '../types';

export const exploreQueryKeys = {
  /** Prefix of the queries that the offline cache persists. */
  persisted: ['explore'] as const,
  /** Prefix of the queries whose data is ListingPages. */
  pagedLists: ['explore', 'pages'] as const,
  search: (search: TripSearch) => ['explore', 'pages', 'search', search] as const,
  author: (handle: string) => ['explore', 'pages', 'author', handle] as const,
  saved: ['explore', 'saved'] as const,
  trip: (shareSlug: string) => ['explore', 'trip', shareSlug] as const,
  blockedUsers: ['blockedUsers'] as const,
};
