/**
 * - `undetermined`: `request` shows the system prompt.
 * - `limited`: granted for part of the resource, such as selected photos.
 * - `denied`: the user declined; the device settings can reverse that.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permission {
  /** Returns the current status without prompting. */
  get(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it, and returns the resulting status. */
  request(): Promise<PermissionStatus>;
}
