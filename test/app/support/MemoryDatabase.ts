const OPERATORS = {
  '==': (value, wanted) => value === wanted,
  in: (value, wanted) => wanted.includes(value),
  '<': (value, wanted) => value < wanted,
  '<=': (value, wanted) => value <= wanted,
  '>': (value, wanted) => value > wanted,
  '>=': (value, wanted) => value >= wanted,
};

/** Answers the app's queries from lists, so that screens render under the native presets. */
export class MemoryDatabase {
  readonly watchers = new Set<{ source; observer }>();
  /** As on a signal too weak to carry anything: listeners hear nothing until `answer`. */
  isSilent = false;
  reconnect = jest.fn(async () => {});
  updateProfile = jest.fn(async (id, changes) => this.change('users', id, changes));
  markRead = jest.fn(async (ids) => {
    for (const id of ids) this.change('notifications', id, { readAt: Date.now() });
  });

  constructor(private readonly collections) {}

  watch(source, observer) {
    const watcher = { source, observer };
    this.watchers.add(watcher);
    if (!this.isSilent) observer.onData(this.resultOf(source));
    return () => void this.watchers.delete(watcher);
  }

  answer() {
    this.isSilent = false;
    for (const { source, observer } of [...this.watchers]) observer.onData(this.resultOf(source));
  }

  becomeUnreachable() {
    this.isSilent = true;
    for (const { observer } of [...this.watchers]) observer.onUnreachable();
  }

  put(collection, document) {
    const others = (this.collections[collection] ?? []).filter(({ id }) => id !== document.id);
    this.collections[collection] = [...others, document];
    for (const { source, observer } of [...this.watchers]) {
      if (source.collection === collection) observer.onData(this.resultOf(source));
    }
  }

  private change(collection, id, changes) {
    this.put(collection, { ...this.resultOf({ collection, id })[0], ...changes });
  }

  private resultOf({ collection, id, where = [['id', '==', id]], orderBy, limit }) {
    const found = (this.collections[collection] ?? []).filter((document) =>
      where.every(([field, operator, value]) => OPERATORS[operator](document[field], value)),
    );
    const [field, direction] = orderBy ?? [];
    if (field) found.sort((a, b) => (a[field] - b[field]) * (direction === 'asc' ? 1 : -1));
    return JSON.parse(JSON.stringify(found.slice(0, limit)));
  }
}
