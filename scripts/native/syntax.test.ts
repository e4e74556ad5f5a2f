import { expect, test } from 'vitest';
import { listSyntaxErrors } from './syntax';

const SOURCES = {
  'Rider.swift':
    'class Rider {\n  func getName() -> String {\n    let name = format("a", 1)\n    return name\n  }\n}\n',
  'Rider.kt':
    'class Rider {\n  fun getName(): String {\n    val name = format("a", 1)\n    return name\n  }\n}\n',
};

const FAULTS = [
  ['a missing brace', /}\n$/, ''],
  ['an extra brace', /$/, '}\n'],
  ['a missing parenthesis', '1)', '1'],
  ['an unterminated string', '"a"', '"a'],
  ['a repeated operator', ' = ', ' = = '],
];

for (const [filePath, source] of Object.entries(SOURCES)) {
  test(`listSyntaxErrors accepts a valid ${filePath}`, () => {
    expect(listSyntaxErrors(filePath, source)).toEqual([]);
  });

  test.each(FAULTS)(`listSyntaxErrors reports %s in ${filePath}`, (_, pattern, replacement) => {
    expect(listSyntaxErrors(filePath, source.replace(pattern, replacement))[0]).toMatch(
      /^Rider\.\w+:\d+:\d+$/,
    );
  });
}
