"""Phrases that interrupt or end an ingredient list. Patterns match the output of `fold_text`."""

import re

from labels.text.normalization import split_words

# Each introduces names that are not ingredients.
STATEMENTS = (
    # "May contain" tolerates misread letters, since its allergens would otherwise be scored.
    r"(?:m\w?y|can|might) (?:also )?c\w{1,3}ta\w{0,2}n",
    r"(?:also |this product )?contains?\b(?!\W*(?:less|not? more|up to|under|one or|two|\d|<))",
    r"allerg(?:y|en|ie)|for allerg|any allerg|traces? (?:of|de|d'|event)|free (?:[ft]rom|of)",
    r"peut contenir|contient\b|puede contener|contiene\b|pode conter|contem\b|puo contenere",
    r"kann spuren|kann .{0,40} enthalten|enthalt\b|kan (?:sporen|.{0,40} bevatten)|bevat\b",
    # A line that starts with a misread "Free from:".
    r"(?<![^\n\f])(?!made)[a-z]{0,4} [ft]rom :",
    r"does not contain|(?:formulated|made) without|no artificial",
    r"(?:facility|factory|equipment) (?:that|which)",
)
SECTION_STARTS = (
    # Nutrition
    r"nutrition(?!al yeast)|nutricion|valeurs? (?:nutri|moyen|energ)|typical values|nahrwert",
    r"informa\w+ nutri|valor\w* (?:nutri|medi|energ)|serving size|servings? per|durchschnittl",
    r"voedingswaarde|(?:not )?suitable for",
    # Use, storage and warnings
    r"directions?\b|how to use|usage\b|instructions?\b|warnings?\b|cautions?\b|precautions?\b",
    r"storage\b|store (?:in|at|below|away)|keep (?:out|away|refr|in|cool|dry|froz)|refrigerate",
    r"best before|use by|shake well|for external|avoid contact|once opened|uses\b",
    r"a conserver|a consommer|conserva[rt]\b|conservation|conseils?\b|mode d.emploi|modo d[ei]",
    r"anwendung|mindestens haltbar|kuhl und|trocken lagern|other information|questions\b",
    # Origin and production
    r"(?:made|produced|packed|packaged|processed|bottled) (?:in|by|for|on|under)\b",
    r"manufactured|distributed|dist\. by|marketed|imported (?:by|from|and)",
    r"mf[gd]\b|mktd\b|product of\b",
    r"fabrique|fabricado|hergestellt|distribue|elaborado|prodotto (?:in|da)|conditionne sous",
    r"net (?:wt|weight|quantity|content|vol)|poids net|batch\b|lot no|www\.|https?:",
    r"(?:code )?f\.? [il1]\.? l\b\.? [a-z#]?\.? \d",
)


def compile_phrases(phrases: tuple[str, ...]) -> re.Pattern[str]:
    """A space in a phrase matches any white space, or none, since spaces are often lost."""
    return re.compile(rf"(?<![a-z])(?:{'|'.join(phrases)})".replace(" ", r"\s*"))


STATEMENT_PATTERN = compile_phrases(STATEMENTS)
END_MARKER_PATTERN = compile_phrases(STATEMENTS + SECTION_STARTS)
# Before colorants, "may contain" introduces real ingredients of a range of make-up shades.
COLORANT_CLAUSE_PATTERN = compile_phrases(
    (
        r"(?:[\[(] )?(?:(?:may contain|peut contenir|puede contener|\+/?-\)?|±)[\s/:\[(]{0,6}){1,5}"
        r"(?=c[il1] \d|mica|titanium|iron ox)",
    )
)
MINOR_INGREDIENT_CLAUSE_PATTERN = compile_phrases(
    (
        r"(?:and )?(?:contains? )?"
        r"(?:(?:less|not? more) than [\d.]+ (?:%|percent)|(?:[\d.]+|two) (?:%|percent) or less)"
        r"(?: of)?(?: each(?: of)?)?(?: the following)?(?: ingredients)? :?",
    )
)
# Words of sentences and addresses that ingredient names do not use.
PROSE_WORDS = frozenset(
    split_words(
        "apply avoid use using your you our we is are be this it its will can should if please "
        "keep store see face eyes rinse massage gently daily tested children great good soft "
        "ltd inc llc gmbh pvt limited street road lane box tel www registered trademark "
        "recycle recyclable pack bottle visit call helps leaves enjoy formula "
        "vous votre notre nous est sont peau appliquer eviter voir ce cette "
        "ist sind nicht haut bei sie wir piel aplicar este pelle kcal kj"
    )
)
FUNCTION_WORDS = frozenset(split_words("the an for with in by on at"))


def count_prose_words(text: str) -> int:
    """Counts two function words within one item as one prose word."""
    items = [split_words(item) for item in re.split(r"[,;()]", text)]
    return sum(
        sum(word in PROSE_WORDS for word in words)
        + sum(word in FUNCTION_WORDS for word in words) // 2
        for words in items
    )
