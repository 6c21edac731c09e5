from catalogue.models import Product

CANDIDATE_LIMIT = 100
ALTERNATIVE_LIMIT = 30


def find_alternatives(product: Product) -> list[Product]:
    """Returns popular products of the same type and category, one per name."""
    if product.product_type is None:
        return []
    candidates = (
        Product.objects.filter(product_type=product.product_type, category=product.category)
        .defer("search_vector")
        .order_by("-popularity")[:CANDIDATE_LIMIT]
    )
    products_by_name = {product.name_key: product}
    for candidate in candidates:
        products_by_name.setdefault(candidate.name_key, candidate)
    del products_by_name[product.name_key]
    return list(products_by_name.values())[:ALTERNATIVE_LIMIT]
