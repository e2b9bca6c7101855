/**
 * list.json is written by tools/regions. It has one line of text for each region, which keeps it
 * small in the app's bundle and costs nothing until a line is read:
 *
 *     id|country code|west;south;width;height|name;alias;…|city:population;…
 *
 * Each country has `name;alias;…`. The numbers are whole, in the units below.
 */
export const UNITS_PER_DEGREE = 100;
export const PEOPLE_PER_UNIT = 50_000;
