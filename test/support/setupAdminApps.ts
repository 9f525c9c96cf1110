import { getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

// An open gRPC channel has timers that keep the modules of a finished test file in memory.
afterAll(() => Promise.all(getApps().map((app) => getFirestore(app).terminate())));
