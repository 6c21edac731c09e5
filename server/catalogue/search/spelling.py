"""Other ways to write a query word: regional spellings, plurals, synonyms and one-edit typos."""

import re
import string

# UK and US forms, replaced inside words too: "flavoured" and "flavored".
REGIONAL_SPELLINGS = (
    ("ageing", "aging"),
    ("aluminium", "aluminum"),
    ("chilli", "chili"),
    ("colour", "color"),
    ("doughnut", "donut"),
    ("fibre", "fiber"),
    ("flavour", "flavor"),
    ("grey", "gray"),
    ("houmous", "hummus"),
    ("lasagne", "lasagna"),
    ("liquorice", "licorice"),
    ("litre", "liter"),
    ("mould", "mold"),
    ("odour", "odor"),
    ("omelette", "omelet"),
    ("pitta", "pita"),
    ("savour", "savor"),
    ("sulph", "sulf"),
    ("whisky", "whiskey"),
    ("yoghurt", "yogurt"),
)
SYNONYMS = (
    ("acne", "spot"),
    ("aubergine", "eggplant"),
    ("barbecue", "bbq"),
    ("beetroot", "beet"),
    ("burger", "hamburger"),
    ("canned", "tinned"),
    ("coke", "cola"),
    ("coriander", "cilantro"),
    ("courgette", "zucchini"),
    ("crisps", "chips"),
    ("doctor", "dr"),
    ("factor", "spf"),
    ("fizzy", "sparkling"),
    ("mayo", "mayonnaise"),
    ("porridge", "oatmeal"),
    ("prawn", "shrimp"),
    ("saint", "st"),
    ("skimmed", "skim"),
    ("soya", "soy"),
    ("suncream", "sunscreen"),
    ("sunblock", "sunscreen"),
    ("wholemeal", "wholewheat"),
)
# Everyday phrases and the catalogue's words for them.
PHRASE_REPLACEMENTS = {
    "face cream": "moisturiser",
    "face wash": "cleanser",
    "full fat milk": "whole milk",
    "sun cream": "sunscreen",
    "sun lotion": "sunscreen",
}
ISE_SUFFIX_PATTERN = re.compile(r"(?<=\w{4}[iy])[sz](?=(e[drs]?|ers|ing?|at\w*)$)|(?<=\w{6}i)[sz]$")
MIN_INFLECTED_LENGTH = 3
# Up to this length, replacing the first letter gives an unrelated word: "jart" is not "tart".
MAX_SHORT_TYPO_LENGTH = 4


def get_regional_spellings(word: str) -> set[str]:
    spellings = {ISE_SUFFIX_PATTERN.sub(letter, word) for letter in "sz"}
    for uk_form, us_form in REGIONAL_SPELLINGS:
        if uk_form in word:
            spellings.add(word.replace(uk_form, us_form))
        elif us_form in word:
            spellings.add(word.replace(us_form, uk_form))
    return spellings | {word}


def get_inflections(word: str) -> set[str]:
    """Returns possible singular and plural forms. A form that is no word matches nothing."""
    if len(word) < MIN_INFLECTED_LENGTH or not word.isalpha():
        return set()
    if word.endswith("ies"):
        return {word[:-1], f"{word[:-3]}y"}
    if word.endswith(("oes", "ches", "shes", "sses", "xes")):
        return {word[:-1], word[:-2]}
    if word.endswith(("o", "ch", "sh", "ss", "x")):
        return {f"{word}s", f"{word}es"}
    if word.endswith("s"):
        return {word[:-1]}
    if word.endswith("y"):
        return {f"{word}s", f"{word[:-1]}ies"}
    return {f"{word}s"}


def get_synonyms(word: str) -> set[str]:
    forms = {word, *get_inflections(word)}
    synonyms = {synonym for pair in SYNONYMS if forms.intersection(pair) for synonym in pair}
    return synonyms.union(*map(get_inflections, synonyms)) - forms


def replace_phrases(words: list[str]) -> list[str]:
    text = f" {' '.join(words)} "
    for phrase, replacement in PHRASE_REPLACEMENTS.items():
        text = text.replace(f" {phrase} ", f" {replacement} ")
    return text.split()


def create_typo_variants(word: str) -> set[str]:
    """Returns the strings that are one deletion, transposition, substitution or insertion away."""
    alphabet = set(string.ascii_lowercase + word)
    variants = {word.replace("f", "ph"), word.replace("ph", "f")}
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        variants.update(head + letter + tail[1:] for letter in alphabet)
        variants.update(head + letter + tail for letter in alphabet)
    if len(word) <= MAX_SHORT_TYPO_LENGTH:
        variants -= {letter + word[1:] for letter in ("", *alphabet)}
    return variants - {word}
