import { Condo } from '../../dev/sandbox/Condo';
import type { Sandbox } from '../../dev/sandbox/Sandbox';

/** Default rules, two Type 2 chargers, an administrator and two members. */
export async function smallBuilding(sandbox: Sandbox, details = {}) {
  const [helena, ana, bruno] = await Promise.all([
    sandbox.signUp('Helena Prado', 'helena@example.com'),
    sandbox.signUp('Ana Souza', 'ana@example.com'),
    sandbox.signUp('Bruno Lima', 'bruno@example.com'),
  ]);
  const condo = await Condo.register(helena, details);
  const station = await condo.addStation('Residents’ garage', 'Garage B2');
  const c1 = await condo.addCharger(station, 'Bay A1', 7.4);
  const c2 = await condo.addCharger(station, 'Bay A2', 11);
  await Promise.all([condo.admit(ana, '7A'), condo.admit(bruno, '5C')]);
  return { condo, condoId: condo.condoId, station, c1, c2, helena, ana, bruno };
}

export type SmallBuilding = Awaited<ReturnType<typeof smallBuilding>>;
