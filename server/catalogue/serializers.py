from typing import Any

from rest_framework import serializers

from catalogue.models import Category, DataSource, IngredientOverride, Product
from catalogue.search.engine import SearchPage

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200
MAX_NAME_LENGTH = 200
MAX_INGREDIENT_COUNT = 300
MAX_INGREDIENTS_LENGTH = 20_000
BARCODE_PATTERN = r"^[0-9]{8,14}$"


class BarcodeParametersSerializer(serializers.Serializer[Any]):
    barcode = serializers.RegexField(
        BARCODE_PATTERN, help_text="A UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14 code."
    )


class SearchParametersSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(
        source="query", min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH
    )
    category = serializers.ChoiceField(
        ["food", "skincare"], required=False, help_text="`food` includes drinks."
    )
    offset = serializers.IntegerField(
        min_value=0, required=False, help_text="The `nextOffset` of the previous page."
    )


class CatalogueProductSerializer(serializers.Serializer[Product]):
    id = serializers.UUIDField()
    barcode = serializers.CharField(allow_null=True, help_text="A GTIN, padded to 14 digits.")
    name = serializers.CharField()
    brand = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    productType = serializers.CharField(
        source="product_type", allow_null=True, help_text="Lower-case display text: `soft drink`."
    )
    ingredientsText = serializers.CharField(source="ingredients_text")
    glycemicLoad = serializers.FloatField(
        source="glycemic_load", allow_null=True, help_text="Per serving."
    )
    isGlycemicLoadEstimated = serializers.BooleanField(source="is_glycemic_load_estimated")
    sugars_g = serializers.FloatField(allow_null=True, help_text="Per 100 g or 100 ml.")
    dataSource = serializers.ChoiceField(
        DataSource.choices,
        source="data_source",
        help_text="`starter` is a typical recipe; `sample` is a fictional development product.",
    )


class SearchResponseSerializer(serializers.Serializer[SearchPage]):
    results = CatalogueProductSerializer(source="products", many=True)
    correctedQuery = serializers.CharField(source="corrected_query", allow_null=True)
    nextOffset = serializers.IntegerField(source="next_offset", allow_null=True)


class AlternativesResponseSerializer(serializers.Serializer[Any]):
    results = CatalogueProductSerializer(many=True)


class OverrideInputSerializer(serializers.Serializer[Any]):
    ingredients = serializers.ListField(
        child=serializers.CharField(),
        max_length=MAX_INGREDIENT_COUNT,
        help_text=f"At most {MAX_INGREDIENTS_LENGTH} characters in total.",
    )
    editedAt = serializers.DateTimeField(source="edited_at")
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_null=True)
    brand = serializers.CharField(
        max_length=MAX_NAME_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    category = serializers.ChoiceField(Category.choices, required=False, allow_null=True)
    barcode = serializers.RegexField(BARCODE_PATTERN, required=False, allow_null=True)

    def validate_ingredients(self, ingredients: list[str]) -> list[str]:
        total_length = sum(map(len, ingredients))
        if total_length > MAX_INGREDIENTS_LENGTH:
            raise serializers.ValidationError(
                f"must total at most {MAX_INGREDIENTS_LENGTH} characters; received {total_length}"
            )
        return ingredients


class IngredientOverrideSerializer(serializers.Serializer[IngredientOverride]):
    productId = serializers.UUIDField(source="product_id")
    ingredients = serializers.ListField(child=serializers.CharField())
    editedAt = serializers.DateTimeField(source="edited_at")
    name = serializers.CharField(allow_null=True)
    brand = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices, allow_null=True)
    barcode = serializers.CharField(allow_null=True)
