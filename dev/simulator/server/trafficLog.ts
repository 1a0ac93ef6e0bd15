import { EventEmitter } from 'node:events';
import type { BusinessSummary, TrafficRecord } from '../models';
import { selectRequests } from '../traffic';

/** The requests and webhooks exchanged between the simulator and the backend since the simulator started. */
export class TrafficLog {
  private readonly records: TrafficRecord[] = [];
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  /** Ignores a record whose id is already in the log: the backend delivers at least once. */
  append(fields: Omit<TrafficRecord, 'recordedAtMs'>): void {
    const { id, businessId } = fields;
    if (this.listRecords(businessId).some(record => record.id === id)) {
      return;
    }
    const record = { ...fields, recordedAtMs: Date.now() };
    this.records.push(record);
    this.emitter.emit(`record:${businessId}`, record);
  }

  listRecords(businessId: string): TrafficRecord[] {
    return this.records.filter(record => record.businessId === businessId);
  }

  listBusinesses(): BusinessSummary[] {
    const requests = selectRequests(this.records, 'business.upsert');
    const names = new Map(requests.map(({ businessId, data }) => [businessId, data.name]));
    return [...names].map(([id, name]) => ({ id, name }));
  }

  findBusinessId(memberId?: string): string | undefined {
    const requests = selectRequests(this.records, 'member.upsert');
    return requests.findLast(({ data }) => data.memberId === memberId)?.businessId;
  }

  /** Calls `listener` with each new record of the business. Returns a function that unsubscribes. */
  subscribe(businessId: string, listener: (record: TrafficRecord) => void): () => void {
    this.emitter.on(`record:${businessId}`, listener);
    return () => this.emitter.off(`record:${businessId}`, listener);
  }
}
