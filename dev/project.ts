/** The `demo-` prefix keeps the Firebase CLI and SDKs from reaching a real project. */
export const DEV_PROJECT_ID = 'demo-squall';
