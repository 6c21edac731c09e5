"""Reads a bounded set of matching products from the indexes."""

import uuid
from typing import Any, NamedTuple

from django.db import connection

from catalogue.models import SEARCH_TIER_THRESHOLDS, Category, DataSource
from catalogue.search.indexing import get_category_lexeme
from catalogue.search.query import Term, format_tsquery
from catalogue.search.text import create_name_key

CANDIDATE_LIMIT = 110
EXACT_NAME_LIMIT = 20
TIER_SCAN_LIMIT = 1500
CATEGORIES_BY_FILTER = {"food": ["food", "drink"], "skincare": ["skincare"]}


class Candidate(NamedTuple):
    id: uuid.UUID
    name: str
    brand: str | None
    category: str
    product_type: str | None
    data_source: str
    popularity: int
    sugars_g: float | None


COLUMNS = ", ".join(Candidate._fields)
EXACT_NAMES_SQL = f"""(
    SELECT {COLUMNS} FROM catalogue_product
    WHERE name_key = %(name_key)s AND category = ANY(%(categories)s)
    ORDER BY popularity DESC LIMIT {EXACT_NAME_LIMIT}
)"""
TIER_SQL_STATEMENTS = [
    f"""(
        SELECT {COLUMNS} FROM (
            SELECT {COLUMNS}, word_count FROM catalogue_product
            WHERE search_tier = {tier} AND search_vector @@ %(tsquery)s::tsquery
            LIMIT {TIER_SCAN_LIMIT}
        ) AS scanned
        ORDER BY data_source = '{DataSource.STARTER}' DESC, popularity DESC, word_count, id
    )"""
    for tier in range(len(SEARCH_TIER_THRESHOLDS))
]
# PostgreSQL runs the branches in order and stops at the limit, so a common word never reaches the
# large tiers. This is SQL because the ORM cannot sort a sliced queryset without a second join.
CANDIDATES_SQL = (
    f"{' UNION ALL '.join([EXACT_NAMES_SQL, *TIER_SQL_STATEMENTS])} LIMIT {CANDIDATE_LIMIT}"
)


def find_candidates(terms: list[Term], category: str | None) -> list[Candidate]:
    """Returns the products with the exact name, then the most popular matches."""
    tsquery = format_tsquery(terms)
    parameters: dict[str, Any] = {
        "name_key": create_name_key([term.word for term in terms]),
        "categories": CATEGORIES_BY_FILTER[category] if category else Category.values,
        "tsquery": f"{tsquery} & {get_category_lexeme(category)}" if category else tsquery,
    }
    with connection.cursor() as cursor:
        cursor.execute(CANDIDATES_SQL, parameters)
        return [Candidate(*row) for row in dict.fromkeys(cursor.fetchall())]
