/** Edge cases for SQL, file paths and layouts, keyed by description. */
export const EDGE_CASE_NAMES = {
  empty: '',
  '500 characters': 'W'.repeat(500),
  emoji: '🌈 👩‍👩‍👧‍👦 dusk',
  quotes: `"O'Brien"'); DROP TABLE projects; --`,
  'path traversal': '../../etc/passwd',
  'right-to-left': 'غروب الشمس \u202Egnp.exe',
  'line breaks': 'one\ntwo\r\nthree',
  digits: '007',
};
