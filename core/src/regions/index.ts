export { regionById } from './list';
export { prepareRegionSearch, searchRegions } from './search';
