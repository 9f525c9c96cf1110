import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

type ReadMethod = (...parameters: unknown[]) => Promise<unknown>;

/** `DocumentReference.get` is absent because it calls `Firestore.getAll`. */
const READ_METHODS: [prototype: object, methodName: string][] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

/** As Firestore bills them: a missing document and an empty query each cost one read. */
function getReadCount(result: unknown) {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

/** Returns how many Firestore documents this process reads during `action`, except aggregations. */
export async function countDocumentReads(action: () => Promise<unknown>) {
  let readCount = 0;
  const restoreFunctions = READ_METHODS.map(([prototype, methodName]) => {
    const method: ReadMethod = Reflect.get(prototype, methodName);
    Reflect.set(prototype, methodName, async function (this: unknown, ...parameters: unknown[]) {
      const result = await method.apply(this, parameters);
      readCount += getReadCount(result);
      return result;
    });
    return () => Reflect.set(prototype, methodName, method);
  });

  try {
    await action();
    return readCount;
  } finally {
    restoreFunctions.forEach((restore) => restore());
  }
}
