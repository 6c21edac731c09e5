"""The punctuation between ingredients."""

import re

MIN_COMMAS_PER_STRAY_BULLET = 8
BULLETS = "·•∙●▪■◦|"
# A comma between digits belongs to a number or a name: "0,25%", "1,2-Hexanediol".
COMMA = r"(?<!\d),|,(?!\d)|(?<=\d{3}),|,(?=\d+,\d-)"
SEPARATOR_PATTERN = re.compile(rf"{COMMA}|[;、{BULLETS}]")
DASH_PATTERN = re.compile(r"(?<=\s)[-–—]+|(?<=\S)[-–—]+(?= )(?! (?:and|&|et|und|y)\b)")
FULL_STOP_PATTERN = re.compile(r"(?<!\d)[.。]|[.。](?!\d)|(?<=[^\d]\d{5})\.|\.(?=\d{3})")
ABBREVIATION_PATTERN = re.compile(
    r"(?:(?<![\w'-])(?<!vitamin )(?<!acesulfame )[a-z]"
    r"|\b(?:incl|ext|no|vit|min|max|approx|spp?|var|st|conc|veg|nat|art|subsp))$",
    re.IGNORECASE,
)


def uses_dash_separators(text: str) -> bool:
    dash_count = len(DASH_PATTERN.findall(text))
    return dash_count >= 2 and dash_count > len(SEPARATOR_PATTERN.findall(text)) / 2


def uses_full_stop_separators(text: str) -> bool:
    return len(find_full_stops(text)) >= len(find_separators(text))


def find_separators(text: str) -> list[re.Match[str]]:
    """Returns the commas, semicolons, bullets and, where they are the label's style, dashes."""
    separators = list(SEPARATOR_PATTERN.finditer(text))
    if uses_dash_separators(text):
        separators += DASH_PATTERN.finditer(text)
    return sorted(separators, key=lambda separator: separator.start())


def remove_stray_bullets(text: str) -> str:
    """Among many commas a rare bullet is a speck, or a comma that segmentation will restore."""
    is_stray = text.count("·") * MIN_COMMAS_PER_STRAY_BULLET <= text.count(",")
    return re.sub(r" ?· ?", " ", text) if is_stray else text


def find_full_stops(text: str) -> list[re.Match[str]]:
    """Returns the full stops that are neither decimal points nor part of an abbreviation."""
    return [
        stop
        for stop in FULL_STOP_PATTERN.finditer(text)
        if not ABBREVIATION_PATTERN.search(text, max(stop.start() - 12, 0), stop.start())
    ]
