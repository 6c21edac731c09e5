"""The phrases that open and close an ingredient list. Patterns match `fold_text` output."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from labels.text.normalization import WORD_PATTERN, fold_text, split_words

# Headings that are long enough to be matched with misread characters.
LONG_HEADINGS = ["ingredients", "ingredientes", "ingredienti", "ingredienten", "ingredienser", "inhaltsstoffe", "bestandteile", "composition", "composicion", "composizione", "composicao", "samenstelling", "zusammensetzung", "osszetevok", "icindekiler", "sudedamosios", "sastavdalas", "koostisosad", "komposisi", "składniki", "ainesosat"]
SHORT_HEADINGS = ["ingredient", "ingredience", "zutaten", "inci", "ingr", "skład", "slozeni", "zlozenie", "sastojci", "sestavine", "sastav", "ainekset", "innehall", "bahan", "ramuan", "состав", "συστατικα"]
MAX_HEADING_DISTANCE = 2
# A heading that is joined to the adjacent word, as in "INGREDIENTSAQUA".
EMBEDDED_HEADING_PATTERN = re.compile(r"ingredients|inhaltsstoffe")
# Translations or a qualifier between the heading and its colon.
HEADING_TAIL_PATTERN = re.compile(
    r"\s*(?:[/|(\-–·•][^:,]{0,160}|(?:list|inci|are|include|used)\b[^:,]{0,12})?[:;]"
)
HEADING_PUNCTUATION_PATTERN = re.compile(r"[\s:;.,/|)\-–·•]*")
HEADING_QUALIFIER_PATTERN = re.compile(r"(?:^[^,.]{0,14}|(?:inactive|other|active)\s*)$")
NON_HEADING_PREFIX_PATTERN = re.compile(
    r"\b(?:see|voir|siehe|ver|for|of|with|from|no|the|about|organic|natural|these|some)\s*$|\*\s*$"
)

END_MARKERS = (
    # Allergen and trace statements. "Contains 2% or less of" continues the list.
    r"(?:may|can|might) (?:also )?contain",
    r"(?:also |this product )?contains?\b(?!\W*(?:less|not? more|up to|under|one or|two|\d|<))",
    r"allerg(?:y|en|ie)|for allerg|any allerg|traces? (?:of|de|d'|event)|free (?:from|of)\b",
    r"peut contenir|contient\b|puede contener|contiene\b|pode conter|contem\b|puo contenere",
    r"kann spuren|kann .{0,40} enthalten|enthalt\b|kan (?:sporen|.{0,40} bevatten)|bevat\b",
    r"(?:not )?suitable for|gluten.free\W*$|does not contain|formulated without|no artificial",
    # Nutrition
    r"nutrition|nutricion|valeurs? (?:nutri|moyen|energ)|typical values|nahrwert|voedingswaarde",
    r"informa\w+ nutri|valor\w* (?:nutri|medi|energ)|serving size|servings? per|durchschnittl",
    # Use, storage and warnings
    r"directions?\b|how to use|usage\b|instructions?\b|warnings?\b|cautions?\b|precautions?\b",
    r"storage\b|store (?:in|at|below|away)|keep (?:out|away|refr|in|cool|dry|froz)|refrigerate",
    r"best before|use by|shake well|for external|avoid contact|once opened|uses\b|purpose\b",
    r"a conserver|a consommer|conserva[rt]\b|conservation|conseils?\b|mode d.emploi|modo d[ei]",
    r"anwendung|mindestens haltbar|kuhl und|trocken lagern|other information|questions\b",
    # Origin and production
    r"(?:made|produced|packed|packaged|processed|bottled) (?:in|by|for|on|under)\b",
    r"manufactured|distributed|dist\. by|marketed|imported|mf[gd]\b|mktd\b|product of\b",
    r"fabrique|fabricado|hergestellt|distribue|elaborado|prodotto (?:in|da)|conditionne sous",
    r"net (?:wt|weight|quantity|content|vol)|poids net|batch\b|lot no|www\.|https?:",
    r"f\.?\s?[il1]\.?\s?l\b\.?\s*[a-z#]?\.?\s?\d|code f\.?i\.?l",
)
END_MARKER_PATTERN = re.compile(
    rf"(?<![a-z])(?:{'|'.join(END_MARKERS)})".replace(" ", r"\s*"), re.MULTILINE
)
# "May contain" before colorants introduces real ingredients of a make-up shade range.
COLORANT_CLAUSE_PATTERN = re.compile(
    r"[\[(]?\s*(?:(?:may\s*contain|peut\s*contenir|puede\s*contener|\(?\+\s*/?\s*-\)?|±)[\s/:\[(]*)+"
    r"(?=c[il1]\s*\d|mica|titanium|iron\s*ox)"
)
MINOR_INGREDIENT_CLAUSE_PATTERN = re.compile(
    r"(?:and\s*)?(?:contains?\s*)?"
    r"(?:(?:less|not?\s*more)\s*than\s*[\d.]+\s*(?:%|percent)|(?:[\d.]+|two)\s*(?:%|percent)\s*or\s*less)"
    r"(?:\s*of)?(?:\s*each(?:\s*of)?)?(?:\s*the\s*following)?(?:\s*ingredients)?\s*:?"
)
# Words of sentences and addresses that ingredient names do not use.
PROSE_WORDS = frozenset(
    split_words(
        "apply avoid use using your you our we is are be this that it its will can should if not "
        "please keep store see skin hair face eyes rinse massage gently daily tested children "
        "product products ltd inc llc gmbh pvt limited street road box tel com www registered "
        "trademark recycle recyclable pack bottle visit call helps all certified farming "
        "vous votre notre nous est sont peau appliquer eviter produit voir ce cette issus "
        "ist sind nicht haut und bei sie wir piel aplicar producto este pelle kcal kj"
    )
)


@dataclass(frozen=True)
class Heading:
    prefix_start: int
    """The offset of a qualifier such as "Inactive" or "(FR)", or else `start`."""
    start: int
    list_start: int
    is_explicit: bool
    """Whether a colon or its position marks the word as a heading, not part of a sentence."""
    is_english: bool
    is_active: bool
    is_inactive: bool


def is_heading_word(word: str) -> bool:
    if word in SHORT_HEADINGS:
        return True
    match = process.extractOne(
        word, LONG_HEADINGS, scorer=Levenshtein.distance, score_cutoff=MAX_HEADING_DISTANCE
    )
    return match is not None


def find_heading_words(folded_text: str) -> Iterator[tuple[int, int]]:
    for word in WORD_PATTERN.finditer(folded_text):
        if is_heading_word(word.group()):
            yield word.span()
        elif embedded := EMBEDDED_HEADING_PATTERN.search(folded_text, *word.span()):
            yield embedded.span()


def find_headings(text: str) -> list[Heading]:
    folded_text = fold_text(text)
    headings: list[Heading] = []
    for start, end in find_heading_words(folded_text):
        is_translation = bool(headings) and start <= headings[-1].list_start
        prefix = re.split(r"[\n\f]", folded_text[:start])[-1]
        tail = HEADING_TAIL_PATTERN.match(folded_text, end)
        punctuation = HEADING_PUNCTUATION_PATTERN.match(folded_text, tail.end() if tail else end)
        list_start = punctuation.end() if punctuation else end
        starts_line = len(prefix) < 4 and not text[start].islower()
        is_explicit = (tail is not None or starts_line) and not NON_HEADING_PREFIX_PATTERN.search(
            prefix
        )
        qualifier = HEADING_QUALIFIER_PATTERN.search(prefix)
        heading = Heading(
            start - len(qualifier.group()) if qualifier else start,
            start,
            list_start,
            is_explicit,
            is_english=text[start:end].lower() == "ingredients",
            is_active=bool(re.search(r"(?<![a-z-])(?:active|medicinal)\s*$", prefix)),
            is_inactive=bool(re.search(r"(?:inactive|other|non.?medicinal)\s*$", prefix)),
        )
        if is_translation:
            previous = headings.pop()
            heading = replace(
                previous,
                list_start=max(list_start, previous.list_start),
                is_explicit=previous.is_explicit or is_explicit,
            )
        headings.append(heading)
    return headings


def count_prose_words(text: str) -> int:
    return sum(word in PROSE_WORDS for word in split_words(text))
