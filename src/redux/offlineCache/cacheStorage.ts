import type { CacheEntry } from './offlineCacheSlice';
import type { KeyValueStorage } from '../../platform/storage';
import { Mutex } from '../../utils/Mutex';

const SHARD_COUNT = 16;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_value, shardIndex) => shardIndex);

type CacheRecord = Record<string, unknown> & { entries?: CacheEntry[] };

function isSharded(entry: CacheEntry): boolean {
  return entry.endpointName === 'getVehicle';
}

function getShardIndex({ queryCacheKey }: CacheEntry): number {
  return [...queryCacheKey].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

function getShardKey(key: string, shardIndex: number): string {
  return `${key}.vehicles.${shardIndex}`;
}

function splitShards(entries: CacheEntry[]): CacheEntry[][] {
  const shards = SHARD_INDEXES.map((): CacheEntry[] => []);
  entries.filter(isSharded).forEach(entry => shards[getShardIndex(entry)]?.push(entry));
  return shards;
}

function mapValues<Input, Output>(record: Record<string, Input>, mapValue: (value: Input) => Output) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, mapValue(value)]));
}

/**
 * Returns a storage for redux-persist's unserialized state. Vehicle details are megabytes in total, so they are
 * stored in shards, of which only the changed ones are rewritten. The main record lists them without `data`.
 */
export function createCacheStorage(storage: KeyValueStorage) {
  const mutex = new Mutex();
  /** A shard whose content is unknown has no element. */
  const storedShards: CacheEntry[][] = [];

  async function readRecord(key: string): Promise<CacheRecord | null> {
    const [serializedRecord, ...serializedShards] = await Promise.all(
      [key, ...SHARD_INDEXES.map(shardIndex => getShardKey(key, shardIndex))].map(rowKey =>
        storage.getItem(rowKey),
      ),
    );
    serializedShards.forEach((shard, shardIndex) => {
      storedShards[shardIndex] = JSON.parse(shard ?? '[]');
    });
    if (!serializedRecord) {
      return null;
    }
    const record: CacheRecord = mapValues(JSON.parse(serializedRecord), (value: string) => JSON.parse(value));
    const shardedEntries = new Map(storedShards.flat().map(entry => [entry.queryCacheKey, entry]));
    const entries = (record.entries ?? []).flatMap(entry =>
      entry.data === undefined ? (shardedEntries.get(entry.queryCacheKey) ?? []) : entry,
    );
    return { ...record, entries };
  }

  async function writeRecord(key: string, record: CacheRecord): Promise<void> {
    const { entries = [] } = record;
    // Shards are written first, so that the main record never reports an erasure that they lack.
    for (const [shardIndex, shard] of splitShards(entries).entries()) {
      const storedShard = storedShards[shardIndex];
      if (storedShard?.length !== shard.length || !shard.every(entry => storedShard.includes(entry))) {
        await storage.setItem(getShardKey(key, shardIndex), JSON.stringify(shard));
        storedShards[shardIndex] = shard;
      }
    }
    const mainEntries = entries.map(entry => (isSharded(entry) ? { ...entry, data: undefined } : entry));
    const mainRecord = mapValues({ ...record, entries: mainEntries }, value => JSON.stringify(value));
    await storage.setItem(key, JSON.stringify(mainRecord));
  }

  return {
    getItem: (key: string) => mutex.runExclusively(() => readRecord(key)),
    // redux-persist keeps mutating the record that it passes.
    setItem: (key: string, { ...record }: CacheRecord) =>
      mutex.runExclusively(() => writeRecord(key, record)),
    removeItem: (key: string) => mutex.runExclusively(() => writeRecord(key, {})),
  };
}
