import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';
import { portfolioSchema, type Portfolio } from '@/domain/portfolio/portfolio';
import { getUserCollection } from '../collections';

export function createActivePortfoliosQuery(firestore: Firestore, userId: string): Query {
  return getUserCollection(firestore, userId, 'portfolios').where('deletedAt', '==', null);
}

export function parsePortfolios({ docs }: QuerySnapshot): Portfolio[] {
  return docs.map((document) => portfolioSchema.parse(document.data()));
}
