import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import { Failed, type FailureReason } from '../failure';
import type { Authentication } from '../types';

const REASONS: Record<string, FailureReason> = {
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/invalid-email': 'email_invalid',
  'auth/email-already-in-use': 'email_taken',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_tries',
  'auth/network-request-failed': 'offline',
};

async function translated(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    const reason = error instanceof FirebaseError && REASONS[error.code];
    throw reason ? new Failed({ reason }) : error;
  }
}

export const firebaseAuthentication = (auth: Auth): Authentication => ({
  onUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  signIn: (email, password) => translated(signInWithEmailAndPassword(auth, email, password)),
  signUp: (email, password) => translated(createUserWithEmailAndPassword(auth, email, password)),
  signInWithToken: (token) => translated(signInWithCustomToken(auth, token)),
  signOut: () => signOut(auth),
});
