"""Writes small dumps in each publisher's format."""

import csv
import gzip
import json

from django.core.files.storage import FileSystemStorage

from catalogue.barcodes import calculate_check_digit
from catalogue.importing.dump import Dump
from catalogue.importing.pipeline import import_dump


def create_barcode(index):
    payload = f"76{index:010d}"
    return payload + calculate_check_digit(payload)


def create_open_facts_row(**values):
    defaults = {"code": create_barcode(1), "product_name": "Zesty", "ingredients_text": "Water"}
    return defaults | values


def create_usda_row(**values):
    return {
        "fdc_id": "1",
        "gtin_upc": "012345678905",
        "brand_name": "",
        "brand_owner": "HILLTOP FOODS, INC.",
        "ingredients": "CORN, SUGAR",
        "serving_size": "30",
        "serving_size_unit": "g",
        "branded_food_category": "Cereal",
        "discontinued_date": "",
        "description": "CRUNCHY HOOPS, CRUNCHY",
        "publication_date": "2024-03-01",
        "nutrients": {"2000": 20, "1005": 80, "1079": 10},
    } | values


def write_text(path, text):
    content = text.encode("utf-8", "surrogateescape")
    path.write_bytes(gzip.compress(content) if path.suffix == ".gz" else content)
    return path


def format_export(rows):
    columns = list(dict.fromkeys(column for row in rows for column in row))
    lines = [columns, *([str(row.get(column, "")) for column in columns] for row in rows)]
    return "".join("\t".join(line) + "\n" for line in lines)


def format_jsonl(documents):
    return "".join(json.dumps(document) + "\n" for document in documents)


def write_usda_set(directory, rows):
    food_columns = ["fdc_id", "description", "publication_date"]
    product_columns = [column for column in rows[0] if column not in (*food_columns, "nutrients")]
    nutrient_rows = [
        {"fdc_id": row["fdc_id"], "nutrient_id": nutrient_id, "amount": amount}
        for row in reversed(rows)
        for nutrient_id, amount in row["nutrients"].items()
    ]
    write_csv(directory / "branded_food.csv", ["fdc_id", *product_columns], rows)
    write_csv(directory / "food.csv", food_columns, rows)
    write_csv(directory / "food_nutrient.csv", ["fdc_id", "nutrient_id", "amount"], nutrient_rows)
    return directory


def write_csv(path, columns, rows):
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, columns, extrasaction="ignore", quoting=csv.QUOTE_ALL)
        writer.writeheader()
        writer.writerows(rows)


def import_path(path):
    return import_dump(Dump(FileSystemStorage(path.parent), path.name), lambda message: None)
