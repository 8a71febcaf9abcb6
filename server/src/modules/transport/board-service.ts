import type { Language } from '../../lib/languages.ts';
import {
  compressJson,
  createResponseCache,
  decompressJson,
  type CompressedJson,
} from '../../lib/response-cache.ts';
import { describeSource, type TransportContext } from './transport-context.ts';
import type { Board } from './transport-schemas.ts';
import { fetchDepartures } from './vbb/gateway.ts';
import { ReservedQuotaError } from './vbb/quota.ts';

/** Station cards stop here, which keeps the rest of the quota for opened boards. */
const CARD_QUOTA_PERCENT = 70;

type CachedBoard = {
  fullBoard: CompressedJson<Board>;
  cardsByLimit: Map<number, CompressedJson<Board>>;
};

type BoardRequest = { stopId: string; language: Language; clientAddress: string };

type BoardService = {
  /** Accepts unvalidated values: only valid ones can have a cache entry. */
  findCachedBoard: (stopId: string, language: string) => Promise<CompressedJson<Board> | undefined>;
  getBoard: (request: BoardRequest) => Promise<CompressedJson<Board>>;
  getCard: (request: BoardRequest, limit: number) => Promise<CompressedJson<Board>>;
};

function getCacheKey(stopId: string, language: string): string {
  return `${stopId} ${language}`;
}

function createCard(fullBoard: CompressedJson<Board>, limit: number): CompressedJson<Board> {
  const board = decompressJson(fullBoard);
  return compressJson({ ...board, departures: board.departures.slice(0, limit) });
}

export function createBoardService(context: TransportContext): BoardService {
  const cache = createResponseCache<CachedBoard>({
    isCacheableError: (error) => !(error instanceof ReservedQuotaError),
  });

  function getOrLoadBoard(
    { stopId, language, clientAddress }: BoardRequest,
    quotaPercent?: number,
  ): Promise<CachedBoard> {
    async function loadBoard(): Promise<CachedBoard> {
      const source = describeSource(context);
      await context.assertStopExists('stopId', stopId);
      const departures = await fetchDepartures(context.vbb, stopId, language, quotaPercent);
      return { fullBoard: compressJson({ departures, ...source }), cardsByLimit: new Map() };
    }
    const onMiss = (): void => context.countCacheMiss('departureBoard', clientAddress);
    return cache.getOrLoad(getCacheKey(stopId, language), loadBoard, onMiss);
  }

  return {
    async findCachedBoard(stopId, language) {
      return (await cache.find(getCacheKey(stopId, language)))?.fullBoard;
    },

    async getBoard(request) {
      const { fullBoard } = await getOrLoadBoard(request).catch((error: unknown) => {
        // This request joined the load of a card, and only the cards' share of the quota is used.
        if (error instanceof ReservedQuotaError) return getOrLoadBoard(request);
        throw error;
      });
      return fullBoard;
    },

    async getCard(request, limit) {
      const { fullBoard, cardsByLimit } = await getOrLoadBoard(request, CARD_QUOTA_PERCENT);
      const card = cardsByLimit.get(limit) ?? createCard(fullBoard, limit);
      cardsByLimit.set(limit, card);
      return card;
    },
  };
}
