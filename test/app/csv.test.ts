/** As on Hermes, which has no Buffer. */
function toCsv(table, language) {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    let csv;
    jest.isolateModules(() => (csv = jest.requireActual('@/services/csv').toCsv(table, language)));
    return csv;
  } finally {
    globalThis.Buffer = Buffer;
  }
}

test.each([
  ['en', '\uFEFF"Zé ""Z"", 4B",1234.57,0\r\n'],
  ['pt', '\uFEFF"Zé ""Z"", 4B";1234,57;0\r\n'],
])('a table in %s keeps its columns and that language’s decimals', (language, csv) => {
  expect(toCsv([['Zé "Z", 4B', 1234.567, 0]], language)).toBe(csv);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['@home', `"'@home"`],
  ['="007"', `"'=""007"""`],
  ['007', '"=""007"""'],
  ['1-12', '"=""1-12"""'],
  ['2E3', '"=""2E3"""'],
  ['1"&A1&"', '"1""&A1&"""'],
  ['101', '"101"'],
  ['7A', '"7A"'],
])('writes %s so that a spreadsheet takes it for text', (text, cell) => {
  expect(toCsv([[text]], 'pt')).toBe(`\uFEFF${cell}\r\n`);
});
