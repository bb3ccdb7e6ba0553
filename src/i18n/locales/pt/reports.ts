import type * as english from '../en/reports';

export const reports: typeof english.reports = {
  title: 'Relatório de uso',
  none: 'Nenhum uso neste mês',
  lastMonth: 'Ver o mês passado',
  noneHint: 'Uma recarga entra na conta depois do check-out.',

  entered: 'Informado pelos membros',
  plusEstimate: 'Estimativa: até {{estimate}} a mais',
  aboutEstimates:
    'Recargas sem kWh informado são estimadas por potência × tempo. É um teto: a maioria dos carros consome menos.',
  aboutMonth: 'Cada recarga conta no mês em que começou, do check-in ao check-out.',
  aboutPrice:
    'O rateio usa {{rate}} por kWh. Cada valor é arredondado, então a soma pode diferir do total em centavos. O Plugturn não faz cobranças.',
  printedAt: 'Impresso em {{moment}}.',

  grouping: 'Agrupamento',
  by: { units: 'Por unidade', members: 'Por membro' },
  noUnit: 'Sem unidade',
  total: 'Total',
  charges: 'Recargas',
  hours: 'Horas',
  noShows: 'Faltas',
  enteredKwh: 'kWh informados',
  estimatedKwh: 'kWh estimados (teto)',
  costOf: {
    enteredKwh: 'Rateio do informado ({{currency}})',
    estimatedKwh: 'Rateio do estimado (teto, {{currency}})',
  },
  chargeCount_one: '{{count}} recarga',
  chargeCount_other: '{{count}} recargas',
  noShowCount_one: '{{count}} falta',
  noShowCount_other: '{{count}} faltas',

  price: 'Preço do kWh',
  noPrice: 'Defina para ver o rateio por unidade',
  pricePitch:
    'Serve para calcular a parte de cada unidade na conta de luz, nos relatórios de todos os meses. Nenhum dinheiro passa pelo Plugturn.',
  perKwh: 'por kWh',
  priceHint: 'Deixe em branco para ver só a energia.',
  currencyHint: 'Três letras, como BRL, EUR ou USD.',
  priceSaved: 'Preço salvo',
  priceRemoved: 'Preço removido',

  print: 'Imprimir',
  exportCsv: 'Exportar CSV',
  fileName: { units: 'uso-por-unidade-{{month}}', members: 'uso-por-membro-{{month}}' },
};
