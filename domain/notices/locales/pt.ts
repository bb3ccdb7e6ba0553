import type { Wording } from '../wording';

const CAUSES: Record<string, string> = {
  deactivation: 'O carregador foi desativado.',
  closure: 'O carregador estará interditado nesse horário.',
  departure: 'Sua participação foi encerrada.',
};

const PROBLEMS = {
  broken: 'Um membro avisou que o carregador está com defeito.',
  occupied: 'Um membro encontrou a vaga ocupada.',
  no_signal: 'Um membro está sem sinal junto ao carregador.',
  dispute: 'Um membro contestou uma falta.',
};

export const pt: Wording = {
  reminder: (slot, say) => ({
    title: `Sua vez começa às ${say.time(slot.start)}`,
    body: `${say.slot(slot)}. Se os planos mudaram, cancele para que um vizinho possa carregar.`,
  }),
  checkin_open: ({ charger, until }, say) => ({
    title: 'O check-in está aberto',
    body: `Leia o código de ${charger} antes das ${say.time(until)} para manter sua reserva.`,
  }),
  ending_soon: ({ charger, end }, say) => ({
    title: `Sua vez termina às ${say.time(end)}`,
    body: `Hora de voltar a ${charger}, desconectar e fazer o check-out.`,
  }),
  overstay: ({ charger, end }, say) => ({
    title: 'Seu tempo acabou',
    body: `Sua vez em ${charger} terminou às ${say.time(end)}. Retire o carro e faça o check-out.`,
  }),
  nudge: ({ charger, end }, say) => ({
    title: 'Um vizinho está esperando',
    body: `Sua vez em ${charger} terminou às ${say.time(end)} e o próximo motorista precisa da vaga.`,
  }),
  still_occupied: ({ charger, start }, say) => ({
    title: `${charger} ainda está em uso`,
    body: `Quem veio antes da sua reserva das ${say.time(start)} não fez o check-out. Já pedimos que libere a vaga.`,
  }),
  closed_automatically: (slot, say) => ({
    title: 'Reserva encerrada automaticamente',
    body: `${say.slot(slot)}. Não houve check-out até uma hora após o fim.`,
  }),
  no_show: (slot, say) => ({
    title: 'Você perdeu uma reserva',
    body: `${say.slot(slot)}. É a falta ${slot.count} de ${slot.limit} em 30 dias.`,
  }),
  no_show_excused: (slot, say) => ({
    title: 'Falta abonada',
    body: `${say.slot(slot)}. Ela não conta contra você.`,
  }),
  cancelled: (slot, say) => ({
    title: 'Reserva cancelada',
    body: [
      `${say.slot(slot)}.`,
      CAUSES[slot.cause] ?? 'Um administrador a cancelou.',
      ...(slot.reason ? [`Motivo: ${slot.reason}`] : []),
    ].join(' '),
  }),
  ended_by_admin: (slot, say) => ({
    title: 'Um administrador fez seu check-out',
    body: `${say.slot(slot)}. Você pode informar os kWh no Histórico.`,
  }),
  queue_offer: (slot, say) => ({
    title: 'Chegou a sua vez',
    body: `Guardamos para você: ${say.slot(slot)}. Aceite antes das ${say.time(slot.until)}.`,
  }),
  opportunity: ({ charger, start, end }, say) => ({
    title: `${charger} ficou livre`,
    body: `Dá para reservar de ${say.moment(start)} até ${say.time(end)}.`,
  }),
  blocked: ({ until }, say) => ({
    title: 'Reservas bloqueadas por enquanto',
    body: `Após faltas repetidas, você volta a reservar em ${say.moment(until)}. As reservas já feitas continuam valendo.`,
  }),
  block_lifted: (_, say) => ({
    title: 'Você já pode reservar',
    body: `Seu bloqueio em ${say.condo} foi retirado.`,
  }),
  join_request: ({ name, unit }, say) => ({
    title: 'Novo pedido de entrada',
    body: `${unit ? `${name} (${unit})` : name} pediu para entrar em ${say.condo}.`,
  }),
  approved: (_, say) => ({
    title: `Boas-vindas a ${say.condo}`,
    body: 'Seu pedido foi aprovado. Você já pode reservar um carregador.',
  }),
  rejected: (_, say) => ({
    title: 'Pedido não aprovado',
    body: `${say.condo} não aprovou seu pedido. Você pode pedir de novo após 24 horas.`,
  }),
  removed: (_, say) => ({
    title: 'Participação encerrada',
    body: `Um administrador removeu você de ${say.condo}.`,
  }),
  made_admin: (_, say) => ({
    title: 'Agora você administra',
    body: `Você pode gerenciar os membros, os carregadores e as regras de ${say.condo}.`,
  }),
  made_member: (_, say) => ({
    title: 'Seu papel mudou',
    body: `Você não administra mais ${say.condo}, mas continua podendo reservar.`,
  }),
  problem_reported: ({ charger, problem }) => ({
    title: `Problema relatado em ${charger}`,
    body: PROBLEMS[problem],
  }),
  problem_resolved: ({ charger, problem }) => ({
    title: 'Seu relato foi analisado',
    body:
      problem === 'dispute'
        ? `Um administrador decidiu manter sua falta em ${charger}.`
        : `Um administrador encerrou seu relato sobre ${charger}.`,
  }),
};
