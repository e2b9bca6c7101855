import { writeFileSync } from 'node:fs';
import { OPENAPI_FILE, openApiText } from './document';

writeFileSync(OPENAPI_FILE, openApiText());
