rules_version = '2';

// The app reaches Firestore only through Cloud Functions, whose Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
