import { Feed, type FeedOwner } from './feed';
import type { Collection, Source } from './types';

/** Idle feeds hold no listener, only their last result, which makes going back instant. */
const IDLE_FEEDS_KEPT = 40;

type AnyFeed = Pick<Feed<Collection>, 'isInUse' | 'restart' | 'getState'>;

/** The feeds of one signed-in person. */
export class Feeds {
  private readonly feeds = new Map<string, AnyFeed>();

  constructor(readonly owner: FeedOwner) {}

  of<C extends Collection>(source: Source<C>): Feed<C> {
    const key = JSON.stringify(source);
    if (!this.feeds.has(key)) this.feeds.set(key, new Feed(this.owner, source, this.recheckAccess));
    return this.feeds.get(key) as Feed<C>;
  }

  restartAll(): void {
    for (const feed of this.feeds.values()) if (feed.isInUse) feed.restart();
  }

  /** Other listeners can stay silent after a loss of access, so each has to ask again. */
  private recheckAccess = (): void => {
    for (const feed of this.feeds.values()) if (feed.getState().status === 'live') feed.restart();
  };

  dropOldest(): void {
    const idle = [...this.feeds].filter(([, feed]) => !feed.isInUse);
    for (const [key] of idle.slice(0, -IDLE_FEEDS_KEPT)) this.feeds.delete(key);
  }
}
