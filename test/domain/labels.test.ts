import { labelAfter, numberedLabels } from '@domain/text/labels';

describe('labels', () => {
  test.each([
    ['Bay A1', 3, ['Bay A1', 'Bay A2', 'Bay A3']],
    ['Bay', 2, ['Bay 1', 'Bay 2']],
    ['B2-08', 3, ['B2-08', 'B2-09', 'B2-10']],
    ['99', 2, ['99', '100']],
    ['Visitor DC', 1, ['Visitor DC']],
  ])('%s, %i times', (first, count, expected) => {
    expect(numberedLabels(first, count)).toEqual(expected);
  });

  test('the one after an unnumbered charger is its second', () => {
    expect(labelAfter('Visitor DC', 1)).toBe('Visitor DC 2');
  });
});
