import { startingWith, type Phone } from './Phone';
import type { Condo } from '../../../dev/sandbox/Condo';

/** Opens one of the administrator's tabs. */
export async function manage(phone, { admin, condoId }: Condo, tab: string) {
  await phone.launchAs(admin, condoId, 'manage');
  await phone.tab(startingWith(tab)).click();
}

/** Sends a charger's code from the scanner's keyboard. */
export async function typeCode(phone: Phone, code: string, button: string) {
  await phone.field('Charger code').fill(code);
  await phone.button(button).click();
}
