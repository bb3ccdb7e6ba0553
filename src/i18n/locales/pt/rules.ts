import type * as english from '../en/rules';

export const rules: typeof english.rules = {
  presets: 'Comece por um modelo',
  preset: { standard: 'Padrão', overnight: 'Pernoite', workplace: 'Escritório' },
  presetHint: {
    standard: 'Até 4 horas, uma vez por dia, a qualquer hora.',
    overnight: 'Até 12 horas à noite e 4 durante o dia.',
    workplace: 'Aberto das 07:00 às 20:00, com até duas semanas de antecedência.',
  },
};
