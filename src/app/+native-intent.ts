import { recordIncomingLink } from '@/features/auth';

/** The router calls this with each link that the system hands to the app. */
export function redirectSystemPath({ path }: { path: string }): string {
  recordIncomingLink(path);
  return path;
}
