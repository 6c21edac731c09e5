import factory

from catalogue.models import Category, DataSource, Product
from catalogue.records import ProductRecord, create_product_id
from catalogue.upsert import upsert_products


class ProductRecordFactory(factory.Factory):
    class Meta:
        model = ProductRecord

    data_source = DataSource.OPEN_FOOD_FACTS
    source_key = factory.Sequence(str)
    name = "Oat biscuits"
    category = Category.FOOD
    ingredients_text = "Oats, sugar"


def create_product(name="Oat biscuits", **values):
    record = ProductRecordFactory(name=name, **values)
    upsert_products([record])
    return Product.objects.get(id=create_product_id(record))


def create_products(count, name, **values):
    """Creates `count` products that have the same name and different brands."""
    upsert_products(
        ProductRecordFactory(name=name, brand=f"Maker {index}", **values) for index in range(count)
    )
