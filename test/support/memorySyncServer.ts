import type { Account } from '@/domain/account/account';
import { CONTRACTS, type CallableInput } from '@/domain/api/contracts';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { canPullIncrementally } from '@/domain/sync/cursor';
import { mergeBatch, type DeviceRecord } from '@/domain/sync/mergeBatch';
import { listActivePortfolios, upsertPortfolio } from '@/domain/sync/mergeEdit';
import type { Mutation, Rejection } from '@/domain/sync/mutation';
import { buildUser } from '../builders';

interface HandledRequest {
  mutations: Mutation[];
  rejections: Rejection[];
  receivedAt: string;
}

/** The `sync` callable of one user, with the real merge and memory in place of Firestore. */
export function createMemorySyncServer(
  initialPortfolios: Portfolio[] = [],
  initialAccount: Account = buildUser(),
) {
  const devices = new Map<string, DeviceRecord>();
  let portfolios = initialPortfolios;

  const server = {
    account: initialAccount,
    handledRequests: [] as HandledRequest[],

    getPortfolios: () => listActivePortfolios(portfolios),

    sync(input: CallableInput<'sync'>) {
      const { cursor, mutations } = CONTRACTS.sync.input.parse(input);
      const now = new Date();
      const state = { account: server.account, portfolios, devices: [...devices.values()] };
      const { revision, rejections, ...changes } = mergeBatch(state, mutations, now);
      server.account = { ...server.account, revision };
      server.handledRequests.push({ mutations, rejections, receivedAt: now.toISOString() });
      portfolios = changes.changedPortfolios.reduce(upsertPortfolio, portfolios);
      changes.changedDevices.forEach((device) => devices.set(device.id, device));

      const isIncremental = canPullIncrementally(cursor, now);
      return CONTRACTS.sync.output.parse({
        account: server.account,
        serverTime: now.toISOString(),
        isFullPull: !isIncremental,
        portfolios: isIncremental
          ? portfolios.filter((portfolio) => portfolio.revision > cursor.revision)
          : server.getPortfolios(),
        rejections,
      });
    },
  };
  return server;
}

export type MemorySyncServer = ReturnType<typeof createMemorySyncServer>;
