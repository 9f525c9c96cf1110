import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { Mailer } from '@/functions/src/auth/mailer';

/** Returns the document `{ code }` that holds the latest sign-in code for `email`. */
export function getDevMailboxReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('devMailboxes').doc(email);
}

/** Prints each code in the terminal, and stores it in the emulator for tests to read. */
export const devMailer: Mailer = {
  async sendSignInCode(email, code): Promise<void> {
    console.log(`Sign-in code for ${email}: ${code}`);
    await getDevMailboxReference(getFirestore(), email).set({ code });
  },
};
