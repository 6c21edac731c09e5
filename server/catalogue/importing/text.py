"""Normalizes the text of a dump for display."""

import html
import re
import unicodedata

# html.unescape alone also decodes entities without a semicolon, as in "sulfate&paraben".
ENTITY_PATTERN = re.compile(r"&#?\w+;")
HTML_TAG_PATTERN = re.compile(r"</?(?:b|i|em|strong|span)\b[^<>]*>")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f]")
SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")
WORD_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")
ACRONYMS = {"AHA", "BB", "BBQ", "BHA", "CC", "IPA", "SPF", "UHT", "USA", "UV", "UVA", "UVB", "XL"}
MINOR_WORDS = {"AND", "DE", "FOR", "IN", "OF", "ON", "OR", "THE", "WITH"}


def is_valid_unicode(text: str) -> bool:
    return text.isascii() or not SURROGATE_PATTERN.search(text)


def clean_text(text: str) -> str:
    """Removes HTML and control characters, except line breaks, which separate ingredients."""
    decoded_text = ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)
    plain_text = CONTROL_CHARACTER_PATTERN.sub(" ", HTML_TAG_PATTERN.sub("", decoded_text))
    return unicodedata.normalize("NFC", plain_text).strip()


def clean_line(text: str) -> str:
    return " ".join(clean_text(text).split())


def convert_to_title_case(text: str) -> str:
    """Converts upper-case text. Text with any lower-case letter is returned unchanged."""
    return WORD_PATTERN.sub(capitalize_word, text) if text.isupper() else text


def capitalize_word(match: re.Match[str]) -> str:
    word = match[0]
    if word in ACRONYMS or any(map(str.isdigit, word)):
        return word
    if word in MINOR_WORDS and match.start() > 0:
        return word.lower()
    return word.capitalize()
