import { parseStoredJson } from '../storage/stored-json';
import type { FileStorage, KeyValueStorage } from '../storage/types';
import { getPhotoDirectory, localCalloutSchema, type LocalCallout } from './local-callout';

const STORAGE_VERSION = 1;

export interface RepositoryState {
  isLoaded: boolean;
  callouts: LocalCallout[];
  /** Stored callouts that this version of the app cannot read. Their keys and files stay untouched. */
  unreadableCount: number;
  /** Callouts whose last write failed, and whose latest state is therefore only in memory. */
  unsavedIds: string[];
}

export const INITIAL_REPOSITORY_STATE: RepositoryState = {
  isLoaded: false,
  callouts: [],
  unreadableCount: 0,
  unsavedIds: [],
};

interface RepositoryOptions {
  authorId: string;
  storage: KeyValueStorage;
  files: FileStorage;
  onChange(state: RepositoryState): void;
}

/** One author's unsent callouts. A change shows in memory at once, and reaches storage in the order it was made. */
export class CalloutRepository {
  private state = INITIAL_REPOSITORY_STATE;
  private pendingLoad: Promise<void> | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** The keys that were loaded or written, for which memory is at least as recent as storage. */
  private readonly knownKeys = new Set<string>();

  constructor(private readonly options: RepositoryOptions) {}

  listCallouts(): LocalCallout[] {
    return this.state.callouts;
  }

  findCallout(id: string): LocalCallout | undefined {
    return this.state.callouts.find((callout) => callout.id === id);
  }

  /** Reads storage once. After a failure, the next call reads it again. */
  loadCallouts(): Promise<void> {
    this.pendingLoad ??= this.readStorage().catch(() => {
      this.pendingLoad = null;
    });
    return this.pendingLoad;
  }

  /** Resolves to whether the callout reached storage. */
  saveCallout(callout: LocalCallout): Promise<boolean> {
    this.setState({ callouts: [...this.listOtherCallouts(callout.id), callout] });
    return this.runWrite(callout.id, (key) => this.options.storage.setItem(key, JSON.stringify(callout)));
  }

  async updateCallout(id: string, applyChange: (callout: LocalCallout) => LocalCallout): Promise<boolean> {
    const callout = this.findCallout(id);
    return callout ? this.saveCallout(applyChange(callout)) : false;
  }

  /** Removes the key before the files, so that a stored callout never refers to a deleted photo. */
  async deleteCallout(id: string): Promise<void> {
    this.setState({ callouts: this.listOtherCallouts(id) });
    await this.runWrite(id, async (key) => {
      await this.options.storage.removeItem(key);
      await this.options.files.deleteDirectory(getPhotoDirectory(id));
    });
  }

  /** Repeats each write that failed, with the callout's current state. */
  async retryFailedWrites(): Promise<void> {
    for (const id of this.state.unsavedIds) {
      const callout = this.findCallout(id);
      await (callout ? this.saveCallout(callout) : this.deleteCallout(id));
    }
  }

  private async readStorage(): Promise<void> {
    const keys = (await this.options.storage.getAllKeys()).filter((key) => key.startsWith(this.getKeyPrefix()));
    const listUnknownKeys = () => keys.filter((key) => !this.knownKeys.has(key));
    const results = await Promise.allSettled(listUnknownKeys().map((key) => this.readCallout(key)));
    if (results.some(({ status }) => status === 'rejected')) this.pendingLoad = null;
    this.setState({ isLoaded: true, unreadableCount: listUnknownKeys().length });
  }

  private async readCallout(key: string): Promise<void> {
    const callout = parseStoredJson(localCalloutSchema, await this.options.storage.getItem(key));
    if (!callout || key !== this.getKey(callout.id) || this.knownKeys.has(key)) return;
    this.knownKeys.add(key);
    this.setState({ callouts: [...this.state.callouts, callout] });
  }

  private runWrite(id: string, writeKey: (key: string) => Promise<void>): Promise<boolean> {
    this.knownKeys.add(this.getKey(id));
    const write = this.lastWrite
      .then(() => writeKey(this.getKey(id)))
      .then(
        () => this.recordWrite(id, true),
        () => this.recordWrite(id, false),
      );
    this.lastWrite = write;
    return write;
  }

  private recordWrite(id: string, isSaved: boolean): boolean {
    const otherIds = this.state.unsavedIds.filter((unsavedId) => unsavedId !== id);
    this.setState({ unsavedIds: isSaved ? otherIds : [...otherIds, id] });
    return isSaved;
  }

  private listOtherCallouts(id: string): LocalCallout[] {
    return this.state.callouts.filter((callout) => callout.id !== id);
  }

  private getKeyPrefix(): string {
    return `callouts:${this.options.authorId}:`;
  }

  private getKey(id: string): string {
    return `${this.getKeyPrefix()}v${STORAGE_VERSION}:${id}`;
  }

  private setState(changes: Partial<RepositoryState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
