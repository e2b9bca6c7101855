import { withTemplate } from './database';

/** A global set-up step, so that no test's time limit has to cover loading the regions. */
export default async function prepareTemplate() {
  await withTemplate(async () => {});
}
