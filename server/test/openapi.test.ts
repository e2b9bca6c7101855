import { readFileSync } from 'node:fs';
import { OPENAPI_FILE, openApiText } from '../../tools/openapi/document';

test('docs/openapi.json is current (if not, run `npm run openapi`)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'))).toEqual(JSON.parse(openApiText()));
});
