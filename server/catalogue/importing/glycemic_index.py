"""Published glycemic indexes. docs/catalogue.md lists the sources."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

GLYCEMIC_INDEXES_PATH = Path(__file__).parent / "data" / "glycemic_indexes.csv"


@dataclass(frozen=True)
class GlycemicReference:
    index: int
    # The load of the serving in the source; None when the source gives an index only.
    published_load: float | None

    def calculate_load(self, available_carbohydrate_g: float) -> float:
        return round(self.index * available_carbohydrate_g / 100, 1)


@cache
def load_glycemic_references() -> dict[str, GlycemicReference]:
    with GLYCEMIC_INDEXES_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["food"]: GlycemicReference(
                index=int(row["glycemic_index"]),
                published_load=float(row["glycemic_load"]) if row["glycemic_load"] else None,
            )
            for row in csv.DictReader(file)
        }
