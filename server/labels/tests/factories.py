from labels.benchmark.distortion import Distortion, distort_label
from labels.benchmark.rendering import LabelStyle, render_label
from labels.text.passages import PrintedLine

INGREDIENTS = [
    "Aqua",
    "Glycerin",
    "Cetearyl Alcohol",
    "Isopropyl Palmitate",
    "Niacinamide",
    "Xanthan Gum",
    "Phenoxyethanol",
    "Citric Acid",
]
LIST_PARAGRAPH = f"Ingredients: {', '.join(INGREDIENTS)}."


def create_photo(columns=((LIST_PARAGRAPH,),), style=None, **distortion):
    label = render_label(columns, style or LabelStyle(characters_per_line=36))
    return distort_label(label, Distortion(**distortion))


def create_page(*columns):
    """Returns evenly spaced lines of equal width. An empty line is a gap between paragraphs."""
    page = {}
    for column in columns:
        paragraphs = [paragraph.split("\n") for paragraph in column.split("\n\n")]
        for paragraph in paragraphs:
            for line_number, text in enumerate(paragraph, start=1):
                pitch = 90 if line_number == len(paragraph) else 36
                page[len(page)] = PrintedLine(text, 600, 30, pitch, successor=len(page) + 1)
        page[len(page) - 1] = PrintedLine(text, 600, 30, pitch=None, successor=None)
    return page
