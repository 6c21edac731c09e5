export interface SourceLink {
  label: string;
  url: string;
}

export const OPEN_FOOD_FACTS: SourceLink = {
  label: 'Open Food Facts',
  url: 'https://world.openfoodfacts.org',
};
export const OPEN_BEAUTY_FACTS: SourceLink = {
  label: 'Open Beauty Facts',
  url: 'https://world.openbeautyfacts.org',
};
export const USDA: SourceLink = {
  label: 'USDA FoodData Central',
  url: 'https://fdc.nal.usda.gov',
};
export const OPEN_DATABASE_LICENSE: SourceLink = {
  label: 'Open Database License',
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};
