import { Emblem } from '@/components/Emblem';
import type { Person } from '@/hooks/usePerson';

export function PersonEmblem({ person }: { person: Person }) {
  return person.isKnown ? (
    <Emblem initialsOf={person.name} />
  ) : (
    <Emblem icon="person-outline" tone="neutral" />
  );
}
