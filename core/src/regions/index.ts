export { regionById, type ListedRegion } from './list';
export { prepareRegionSearch, searchRegions, type RegionMatch } from './search';
