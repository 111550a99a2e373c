import * as fc from 'fast-check';

import { getMatchedPrefixLength } from '@/app/domain/search/highlight';

test.each([
  ['Łódź', 'lodz', 4],
  ['New York', 'new y', 5],
  ['New York', ' NEW ', 3],
  ['New York', 'newyork', 8],
  ['St. Louis', 'st l', 5],
  ['Xi’an', 'xia', 4],
  ['Gießen', 'gies', 4],
  ['Gießen', 'giess', 4],
  ['Sa\u0303o Paulo', 'sa', 3],
  ['𠮷田', '𠮷', 2],
  ['Portland', 'portland maine', 8],
  ['Port', 'portland', 0],
  ['New York', 'york', 0],
  ['Mumbai', 'bombay', 0],
  ['Tokyo', '', 0],
  ['Tokyo', '.*', 0],
  ['', 'tokyo', 0],
])('in "%s", the query "%s" matches %i code units', (text, query, expectedLength) => {
  expect(getMatchedPrefixLength(text, query)).toBe(expectedLength);
});

test('matches as many letters as were typed', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zéłøя]+$/), fc.nat(10), (text, length) => {
      const query = text.slice(0, length).toUpperCase();
      expect(getMatchedPrefixLength(text, query)).toBe(query.length);
    }),
  );
});
