import { groupBy } from '../../groupBy';
import { hasErrorCode } from '../../protocol/errors';
import type { ConnectedCar } from '../connection/connectedCar';
import { readFaultSummary } from './readFaultSummary';
import { getServiceKey, RECORD_CODECS, type RecordRequest } from './recordRequests';
import { RequestSender } from './requestSender';

/** Seven CAN frames. A longer response can overflow the buffer of a cheap adapter. */
const MAX_BATCH_RESPONSE_LENGTH = 48;
/** One failure can be a lost frame. Two in a row show that the module rejects the batch size. */
const MAX_BATCH_FAILURE_COUNT = 2;

/** Requests to one service of one module, which are sent as one. */
export type Batch = readonly [RecordRequest, ...RecordRequest[]];

/** `refused` shows that the module is present. */
type RecordFailure = 'refused' | 'silent';
export type RecordResult = Uint8Array | RecordFailure;

export function isRecordFailure(result: unknown): result is RecordFailure {
  return result === 'refused' || result === 'silent';
}

/** Rethrows an `error` that concerns the link rather than one request. */
function classifyFailure(error: unknown): RecordFailure {
  if (hasErrorCode(error, ['negativeResponse', 'malformedResponse'])) return 'refused';
  if (hasErrorCode(error, ['noResponse', 'busError', 'ignitionOff', 'adapterUnsupported'])) {
    return 'silent';
  }
  throw error;
}

/** Reads records in batches. It learns their lengths, and the batch size that each module accepts. */
export class RecordReader {
  private readonly sender: RequestSender;
  private readonly measuredLengths = new Map<RecordRequest, number>();
  private readonly batchSizeLimits = new Map<string, number>();
  private readonly batchFailureCounts = new Map<RecordRequest, number>();

  constructor(private readonly car: ConnectedCar) {
    this.sender = new RequestSender(car);
  }

  planBatches(requests: readonly RecordRequest[]): Batch[] {
    return groupBy(requests, getServiceKey).flatMap((serviceRequests) => {
      const batches: [RecordRequest, ...RecordRequest[]][] = [];
      for (const request of serviceRequests) {
        const openBatch = batches.find((batch) => this.isValidBatch([...batch, request]));
        if (openBatch) openBatch.push(request);
        else batches.push([request]);
      }
      return batches;
    });
  }

  /** Requests separately each record that the response to `batch` lacks, while `canSend` holds. */
  async readBatch(batch: Batch, canSend: () => boolean): Promise<Map<RecordRequest, RecordResult>> {
    if (batch.length === 1) return new Map([[batch[0], await this.readRecord(batch[0])]]);

    const records = await this.requestRecords(batch).catch(classifyFailure);
    const results = new Map<RecordRequest, RecordResult>();
    let hasBatchFailed = false;
    for (const request of batch) {
      const record = isRecordFailure(records) ? undefined : records.get(request.identifier);
      if (!record && !canSend()) continue;
      const result = record ?? (await this.readRecord(request));
      // A record that arrives alone but not in the batch shows that the batch caused the failure.
      if (!record && !isRecordFailure(result)) hasBatchFailed = true;
      results.set(request, result);
    }
    if (hasBatchFailed) this.recordBatchFailure(batch);
    else this.batchFailureCounts.delete(batch[0]);
    return results;
  }

  async readRecord(request: RecordRequest): Promise<RecordResult> {
    const records = await this.requestRecords([request]).catch(classifyFailure);
    if (isRecordFailure(records)) return records;
    const record = records.get(request.identifier);
    if (record) this.measuredLengths.set(request, record.length);
    return record ?? 'refused';
  }

  closeSessions(): Promise<void> {
    return this.sender.closeSessions();
  }

  private async requestRecords(batch: Batch): Promise<Map<number, Uint8Array>> {
    const [first, ...others] = batch;
    if (first.service === 'faultSummary') {
      return new Map([[first.identifier, await readFaultSummary(this.car, first.module)]]);
    }
    const { encode, decode, batching } = RECORD_CODECS[first.service];
    const payload = encode(first.identifier, ...others.map(({ identifier }) => identifier));
    const response = await this.sender.sendRequest(first, payload, this.getResponseLength(batch));
    if (!batching || others.length === 0) {
      return new Map([[first.identifier, decode(response, first.identifier)]]);
    }
    const lengths = batch.map(
      (request) => [request.identifier, this.getRecordLength(request) ?? 0] as const,
    );
    return batching.decode(response, new Map(lengths));
  }

  private getRecordLength(request: RecordRequest): number | null {
    return this.measuredLengths.get(request) ?? request.recordLength;
  }

  /** Undefined while the length of a record is not known. */
  private getResponseLength(batch: Batch): number | undefined {
    let responseLength = 1;
    for (const request of batch) {
      const recordLength = this.getRecordLength(request);
      if (recordLength === null || request.service === 'faultSummary') return undefined;
      responseLength += RECORD_CODECS[request.service].echoLength + recordLength;
    }
    return responseLength;
  }

  private isValidBatch(batch: Batch): boolean {
    const { module, service } = batch[0];
    // With extended addressing a second response frame costs a round trip, so a batch saves nothing.
    if (service === 'faultSummary' || !module.canAddress || module.canAddress.extendedAddress) {
      return false;
    }
    const learnedMaxSize = this.batchSizeLimits.get(getServiceKey(batch[0]));
    const maxSize = learnedMaxSize ?? RECORD_CODECS[service].batching?.maxSize ?? 1;
    const responseLength = this.getResponseLength(batch) ?? Infinity;
    return batch.length <= maxSize && responseLength <= MAX_BATCH_RESPONSE_LENGTH;
  }

  /** Halves the batch size of the service after `MAX_BATCH_FAILURE_COUNT` consecutive failures. */
  private recordBatchFailure(batch: Batch): void {
    const [firstRequest] = batch;
    const failureCount = (this.batchFailureCounts.get(firstRequest) ?? 0) + 1;
    if (failureCount < MAX_BATCH_FAILURE_COUNT) {
      this.batchFailureCounts.set(firstRequest, failureCount);
      return;
    }
    this.batchFailureCounts.delete(firstRequest);
    this.batchSizeLimits.set(getServiceKey(firstRequest), Math.ceil(batch.length / 2));
  }
}
