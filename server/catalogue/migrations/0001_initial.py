import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.contrib.postgres.search
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Product",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("barcode", models.CharField(max_length=14, null=True)),
                ("name", models.TextField()),
                ("brand", models.TextField(null=True)),
                (
                    "category",
                    models.TextField(
                        choices=[("food", "Food"), ("drink", "Drink"), ("skincare", "Skincare")]
                    ),
                ),
                ("product_type", models.TextField(null=True)),
                ("ingredients_text", models.TextField()),
                ("glycemic_load", models.FloatField(null=True)),
                ("is_glycemic_load_estimated", models.BooleanField()),
                ("sugars_g", models.FloatField(null=True)),
                (
                    "data_source",
                    models.TextField(
                        choices=[
                            ("open_food_facts", "Open Food Facts"),
                            ("open_beauty_facts", "Open Beauty Facts"),
                            ("usda", "Usda"),
                            ("starter", "Starter"),
                            ("sample", "Sample"),
                        ]
                    ),
                ),
                ("popularity", models.PositiveIntegerField()),
                ("source_modified_at", models.DateTimeField(null=True)),
                ("name_key", models.TextField()),
                ("word_count", models.PositiveSmallIntegerField()),
                ("search_tier", models.PositiveSmallIntegerField()),
                ("search_vector", django.contrib.postgres.search.SearchVectorField()),
            ],
            options={
                "indexes": [
                    models.Index(fields=["name_key", "-popularity"], name="product_name_key"),
                    models.Index(
                        condition=models.Q(("product_type__isnull", False)),
                        fields=["product_type", "-popularity"],
                        name="product_type_popularity",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("search_tier", 0)),
                        fields=["search_vector"],
                        name="product_search_tier_0",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("search_tier", 1)),
                        fields=["search_vector"],
                        name="product_search_tier_1",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("search_tier", 2)),
                        fields=["search_vector"],
                        name="product_search_tier_2",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("search_tier", 3)),
                        fields=["search_vector"],
                        name="product_search_tier_3",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("barcode",), name="product_barcode")
                ],
            },
        ),
        migrations.CreateModel(
            name="SearchWord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("word", models.TextField(db_collation="C")),
                ("product_count", models.IntegerField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("word",), name="search_word_unique")
                ],
            },
        ),
        migrations.CreateModel(
            name="IngredientOverride",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("product_id", models.UUIDField()),
                (
                    "ingredients",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                ),
                ("edited_at", models.DateTimeField()),
                ("name", models.TextField(null=True)),
                ("brand", models.TextField(null=True)),
                (
                    "category",
                    models.TextField(
                        choices=[("food", "Food"), ("drink", "Drink"), ("skincare", "Skincare")],
                        null=True,
                    ),
                ),
                ("barcode", models.CharField(max_length=14, null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "product_id"), name="override_user_product"
                    )
                ],
            },
        ),
    ]
