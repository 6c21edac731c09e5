import type { ProductCategory } from '../scoring/types';
import { getVocabulary } from './dictionary';
import { matchIngredient } from './matchIngredient';

function matchRow(row: string, category: ProductCategory) {
  return matchIngredient(row, getVocabulary(category));
}

function findFlaggedKeys(row: string, category: ProductCategory): string[] {
  return matchRow(row, category)
    .matches.filter(({ entry }) => entry.flag)
    .map(({ entry }) => entry.key);
}

function testFlaggedRows(
  category: ProductCategory,
  cases: [row: string, ...expectedKeys: string[]][],
): void {
  test.each(cases.map(([row, ...expectedKeys]) => ({ row, expectedKeys })))(
    'matches "$row" to $expectedKeys',
    ({ row, expectedKeys }) => {
      expect(findFlaggedKeys(row, category)).toEqual(expectedKeys);
    },
  );
}

function testNeutralRows(category: ProductCategory, rows: string[]): void {
  test.each(rows)('recognizes "%s" as neutral', row => {
    expect(matchRow(row, category).isRecognized).toBe(true);
    expect(findFlaggedKeys(row, category)).toEqual([]);
  });
}

describe('food look-alikes', () => {
  testNeutralRows('food', [
    'macadamia nut milk',
    'low-fat coconut milk powder',
    'soy single cream',
    'cashew cream cheese',
    'vegan cheddar',
    'milk thistle extract',
    'butter beans',
    'cream of rice',
    'bean curd',
    'cheese cultures',
    'natural cheese flavour',
    'sour cream and onion flavour',
    'sodium stearoyl lactylate',
    'lait de coco',
    'honey mushrooms',
    'dried sugar snap peas',
    'maltitol syrup',
    'cultured dextrose',
    'resistant maltodextrin',
    'barley malt vinegar',
    'colour: caramel',
    'lemon juice concentrate',
    'organic whole grain wheat flour',
    'fully hydrogenated palm oil',
    'non-hydrogenated palm oil',
    'DHA',
    'iodised salt',
    'kelp',
    'sucrose fatty acid esters',
    'agave inulin',
    'cyanocobalamin',
  ]);
});

describe('food triggers', () => {
  testFlaggedRows('food', [
    ["pasteurised ewe's milk", 'milk'],
    ['lactose-free milk', 'milk'],
    ['cultured grade A non-fat milk', 'skim-milk'],
    ['Hydrolysed whey protein isolate 80%', 'whey-protein'],
    ['spray-dried calcium caseinate', 'milk-protein'],
    ['Lincolnshire Poacher cheese', 'cheese'],
    ['Cornish clotted cream', 'cream'],
    ['Süßmolkenpulver', 'whey'],
    ['leche desnatada en polvo', 'skim-milk'],
    ['lait de chèvre pasteurisé', 'milk'],
    ['soft dark muscovado sugar', 'sugar'],
    ['GLUCOSE-FRUCTOSE SYRUP', 'high-fructose-syrup'],
    ['elderflower syrup', 'syrup'],
    ['concentrated pear juice', 'fruit-juice-concentrate'],
    ['brown rice milk', 'rice-milk'],
    ['unbleached enriched flour', 'white-flour'],
    ['organic unsweetened chocolate', 'cocoa'],
    ['partly hydrogenated palm and/or canola oil', 'trans-fat'],
    ['micronised DHEA 25 mg', 'dhea'],
    ['honey roasted peanuts', 'honey'],
    ['1/2 cup of milk', 'milk'],
    ['pasteurised part-skim milk cheese cultures', 'skim-milk'],
    ['milk and cream', 'milk', 'cream'],
    ['whey to improve browning', 'whey'],
  ]);
});

describe('food compounds', () => {
  testFlaggedRows('food', [
    ['topping (figs, icing (dextrose, whey))', 'glucose', 'whey'],
    ['milk chocolate chips', 'milk', 'sugar', 'cocoa'],
    ['chocolate (cocoa mass, maltitol)', 'cocoa'],
    ['dark chocolate (70% cocoa)', 'sugar', 'cocoa'],
    ['cheddar (milk, salt, rennet)', 'cheese'],
    ['whey powder (milk)', 'whey'],
    ['Qzx (milk)', 'milk'],
    ['sugars (glucose-fructose)', 'high-fructose-syrup'],
    ['soybean oil (partially hydrogenated)', 'trans-fat'],
    ['Filling: cream', 'cream'],
    ['icing (a blend of sugar, whey, colour of plant origin)', 'sugar', 'whey'],
  ]);
  testNeutralRows('food', [
    'butter (milk)',
    'lactic acid (from milk)',
    'milk (oat, almond)',
    'flour (almond, coconut)',
    'figs (no sugar, honey or syrup)',
  ]);
});

describe('varieties and origins', () => {
  testNeutralRows('food', [
    'milk (from oats)',
    'milk made from almonds',
    'milk (plant-based)',
    'milk (oat or almond)',
    'milk (water, oats, salt)',
    'yogurt (coconut milk, cultures)',
    'cheese (made from cashews)',
    'flours: rice',
    'syrup (from chicory root)',
    'fibre (from sugar cane)',
    'lactose (from whey)',
  ]);
  testFlaggedRows('food', [
    ['milk (from grass-fed cows)', 'milk'],
    ['milk (contains soy)', 'milk'],
    ['yogurt (milk, hazelnuts)', 'yogurt'],
    ['yogurt (cultures)', 'yogurt'],
    ['cheese (potato starch, cellulose)', 'cheese'],
    ['protein (from whey)', 'whey-protein'],
    ['protein (milk)', 'milk-protein'],
  ]);
  testNeutralRows('skincare', [
    'Coconut Oil (Saponified)',
    'Saponified Oils (Coconut Oil, Olive Oil)',
  ]);
  testFlaggedRows('skincare', [
    ['Vegetable Oil (from Coconut)', 'coconut-oil'],
  ]);
});

describe('skincare look-alikes', () => {
  testNeutralRows('skincare', [
    'Behenyl Alcohol',
    'Alcohol (Cetearyl)',
    'Cocos Nucifera (Coconut) Fruit Extract',
    'Cetyl Alcohol (Coconut Oil)',
    'Glycerin derived from coconut oil',
    'Saponified Coconut Oil',
    'Sodium Cocoyl Isethionate',
    'PEG-25 Hydrogenated Castor Oil',
    'Olive Oil PEG-7 Esters',
    'Theobroma Grandiflorum Seed Butter',
    'Triticum Vulgare (Wheat) Germ Extract',
    'Sodium Lauryl Sulfoacetate',
    'Sodium Laureth Sulphate',
    'Laureth-40',
    'Laureth-4 Phosphate',
    'Glyceryl Stearate',
    'Mentha Piperita Leaf Extract',
    'Salvia Hispanica Seed Oil',
    'Chondrus Crispus Extract',
    'Sodium Chloride',
    'D&C Red No. 30 Lake',
    'Propylene Glycol Stearate',
    'Sulfated Castor Oil',
    'Propylparaben',
    'Wild Yam Root Extract',
    'Goat Milk',
  ]);
});

describe('skincare triggers', () => {
  testFlaggedRows('skincare', [
    ['Organic Extra-Virgin Coconut Oil', 'coconut-oil'],
    ['Coconut (Cocos Nucifera) Oil', 'coconut-oil'],
    ['Cocos Nucifera (Coconut Oil)', 'coconut-oil'],
    ['Cocos Nucifera Oil/Huile de Coco', 'coconut-oil'],
    ['Qzx Brrl (Cocoa) Seed Butter', 'cocoa-butter'],
    ['Wheatgerm oil', 'wheat-germ-oil'],
    ['Octyl Palmitate', 'ethylhexyl-palmitate'],
    ['Laureth 4', 'laureth-4'],
    ['Glyceryl Stearate (SE)', 'glyceryl-stearate-se'],
    ['D&C Red No. 36 Lake', 'red-36'],
    ['vegetable oils (coconut, palm)', 'coconut-oil', 'palm-oil'],
    ['oils of coconut and olive', 'coconut-oil', 'olive-oil'],
    ['Isopropyl Myristate Mineral Oil', 'isopropyl-myristate'],
    ['Aqua (Water) Glycerin (Vegetable) Coconut Oil', 'coconut-oil'],
    ['SD Alcohol 39-C', 'drying-alcohol'],
    ['Sodium Lauryl Sulphate', 'sodium-lauryl-sulfate'],
    ['Thuja Occidentalis Leaf Oil', 'essential-oil'],
    ['Parfum (Limonene, Linalool)', 'fragrance', 'fragrance-allergens'],
    ['Betamethasone 17-valerate 0.1%', 'corticosteroid'],
  ]);
});

describe('missing commas', () => {
  testFlaggedRows('food', [
    ['sugar distilled vinegar', 'sugar'],
    ['milk soy lecithin', 'milk'],
    ['sugar whole milk powder', 'sugar', 'milk'],
    ['milk whey powder', 'whey'],
  ]);

  testNeutralRows('food', [
    'sugar snap peas',
    'hemp milk',
    'cheese flavor',
    'cane sugar vinegar',
    'romano beans',
  ]);

  test.each(['sugar yeast', 'honey natural flavor'])(
    'does not recognize "%s", which may be one name or two',
    row => {
      expect(matchRow(row, 'food')).toEqual({
        matches: [],
        isRecognized: false,
      });
    },
  );
});

describe('unknown names', () => {
  test.each<[string, ProductCategory]>([
    ['Isopropyl Myristat', 'skincare'],
    ['Lauryc Acid', 'skincare'],
    ['Cocos Nucifera (Coconut) Oyl', 'skincare'],
    ['milkweed', 'food'],
    ['bambara milk', 'food'],
    ['tastes better than cheese', 'food'],
    ['', 'food'],
  ])('matches nothing for "%s"', (row, category) => {
    expect(matchRow(row, category)).toEqual({
      matches: [],
      isRecognized: false,
    });
  });

  test('recognizes an unknown compound when most parts are known', () => {
    expect(matchRow('Qzx (rye, figs, brrl)', 'food').isRecognized).toBe(true);
  });

  test('does not recognize an unknown compound when half its parts are unknown', () => {
    expect(matchRow('Qzx (rye, brrl)', 'food').isRecognized).toBe(false);
  });
});
