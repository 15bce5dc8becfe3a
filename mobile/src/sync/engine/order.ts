import type { Model, Queued } from './writes';

interface Names {
  changes: string[];
  needs: string[];
}

const knownNames = new WeakMap<Queued, Names>();

function namesOf(write: Queued, model: Model): Names {
  const type = model.typeOf(write);
  const names = knownNames.get(write) ?? {
    changes: type.changes(write),
    needs: type.needs?.(write) ?? [],
  };
  knownNames.set(write, names);
  return names;
}

const anyIn = (names: string[], held: Set<string>) => names.some(name => held.has(name));

export function dependsOn(write: Queued, held: Set<string>, model: Model): boolean {
  const { changes, needs } = namesOf(write, model);
  return anyIn(changes, held) || anyIn(needs, held);
}

/** Those that go by themselves: all but the parked ones, and those that rely on a parked creation. */
export function activeWrites(writes: readonly Queued[], model: Model): Queued[] {
  const missing = new Set<string>();
  return writes.filter(write => {
    if (!write.problem) return missing.size === 0 || !dependsOn(write, missing, model);
    const name = model.typeOf(write).creates?.(write);
    if (name) missing.add(name);
    return false;
  });
}

/** Those that can be sent now, in order. A delayed write holds up only what depends on it. */
export function readyWrites(
  writes: readonly Queued[],
  model: Model,
  isDelayed: (write: Queued) => boolean,
  stalledIds: ReadonlySet<string>,
): Queued[] {
  const [altered, needed] = [new Set<string>(), new Set<string>()];
  return activeWrites(writes, model).filter(write => {
    if (altered.size === 0 && !isDelayed(write)) return true;
    const { changes, needs } = namesOf(write, model);
    const waits = isDelayed(write) || dependsOn(write, altered, model) || anyIn(changes, needed);
    if (!waits) return true;
    // A creation that has stalled gives up its place in line, and holds only what needs it.
    const created = stalledIds.has(write.id) && model.typeOf(write).creates?.(write);
    (created ? [created] : changes).forEach(name => altered.add(name));
    needs.forEach(name => needed.add(name));
    return false;
  });
}
