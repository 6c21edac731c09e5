import pytest

from labels.text.vocabulary import Vocabulary

FOOD_NAMES = (
    "water, sugar, salt, sea salt, milk, skimmed milk powder, wheat flour, rice flour, palm oil, "
    "sunflower oil, cocoa butter, cocoa mass, soya lecithin, eggs, peanuts, almonds, sesame, soy, "
    "wheat, hemp, yeast, oats, honey, citric acid, lactic acid, sodium sulfate, chocolate, "
    "herbs and spices, emulsifier, iodised salt"
)
SKINCARE_NAMES = (
    "aqua, water, glycerin, cetearyl alcohol, cetyl alcohol, alcohol, dimethicone, niacinamide, "
    "panthenol, phenoxyethanol, parfum, limonene, linalool, citric acid, lauric acid, xanthan gum, "
    "sodium benzoate, sodium chloride, sodium hydroxide, glyceryl stearate, isopropyl palmitate, "
    "glyceryl stearate citrate, coco-glucoside, coco, glucoside, zinc oxide, mica, talc, lanolin, "
    "mineral oil, parabens, polysorbate 60, butyrospermum parkii butter, tocopherol"
)


@pytest.fixture(scope="session")
def vocabulary():
    """A fixed vocabulary, so that the text tests do not change with the dictionary."""
    return Vocabulary(FOOD_NAMES.split(", "), SKINCARE_NAMES.split(", "))
