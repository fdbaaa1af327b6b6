import { v5 as uuidv5 } from 'uuid';

// Changing this value would let every resent order be resent once more.
const RESEND_NAMESPACE = '8d14ae48-cc19-4e0d-aef3-2859130633e1';

/** Returns the id of the draft and order that replace `postcardId`. It is equal on every phone. */
export function deriveResendId(postcardId: string): string {
  return uuidv5(postcardId, RESEND_NAMESPACE);
}
