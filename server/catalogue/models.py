from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models

# The minimum popularity of each search tier. A tier is about ten times larger than the one before.
SEARCH_TIER_THRESHOLDS = (200, 25, 3, 0)
SEARCH_INDEX_NAMES = tuple(
    f"product_search_tier_{tier}" for tier in range(len(SEARCH_TIER_THRESHOLDS))
)


class Category(models.TextChoices):
    FOOD = "food"
    DRINK = "drink"
    SKINCARE = "skincare"


class DataSource(models.TextChoices):
    OPEN_FOOD_FACTS = "open_food_facts"
    OPEN_BEAUTY_FACTS = "open_beauty_facts"
    USDA = "usda"
    STARTER = "starter"
    SAMPLE = "sample"


class Product(models.Model):
    """A catalogue product. Write rows through `catalogue.upsert.upsert_products` only."""

    id = models.UUIDField(primary_key=True)
    barcode = models.CharField(max_length=14, null=True)
    name = models.TextField()
    brand = models.TextField(null=True)
    category = models.TextField(choices=Category)
    product_type = models.TextField(null=True)
    ingredients_text = models.TextField()
    glycemic_load = models.FloatField(null=True)
    is_glycemic_load_estimated = models.BooleanField()
    sugars_g = models.FloatField(null=True)
    data_source = models.TextField(choices=DataSource)
    popularity = models.PositiveIntegerField()
    source_modified_at = models.DateTimeField(null=True)

    # Derived by `catalogue.search.indexing`.
    name_key = models.TextField()
    word_count = models.PositiveSmallIntegerField()
    search_tier = models.PositiveSmallIntegerField()
    search_vector = SearchVectorField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["barcode"], name="product_barcode")]
        indexes = [
            models.Index(fields=["name_key", "-popularity"], name="product_name_key"),
            models.Index(
                fields=["product_type", "-popularity"],
                condition=models.Q(product_type__isnull=False),
                name="product_type_popularity",
            ),
            *(
                GinIndex(fields=["search_vector"], condition=models.Q(search_tier=tier), name=name)
                for tier, name in enumerate(SEARCH_INDEX_NAMES)
            ),
        ]

    def __str__(self) -> str:
        return self.name


class SearchWord(models.Model):
    """A word of the catalogue and its frequency, used to correct typos and split joined words."""

    word = models.TextField(db_collation="C")
    product_count = models.IntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["word"], name="search_word_unique")]

    def __str__(self) -> str:
        return self.word


class IngredientOverride(models.Model):
    """One user's ingredient list for a catalogue product or for a product of their own."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # Not a foreign key: a user's own product is not in the catalogue.
    product_id = models.UUIDField()
    ingredients = ArrayField(models.TextField())
    edited_at = models.DateTimeField()
    name = models.TextField(null=True)
    brand = models.TextField(null=True)
    category = models.TextField(choices=Category, null=True)
    barcode = models.CharField(max_length=14, null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "product_id"], name="override_user_product")
        ]

    def __str__(self) -> str:
        return f"override of {self.product_id}"
