"""Turns query words into terms, and terms into a tsquery."""

from dataclasses import dataclass, replace

from catalogue.search.indexing import MAX_PREFIX_LENGTH, get_prefix_lexeme, get_whole_word_lexeme
from catalogue.search.spelling import get_inflections, get_regional_spellings, get_synonyms
from catalogue.search.text import find_filler_indexes
from catalogue.search.vocabulary import Corrections, split_joined_words

# Inside a query these are whole words: "on" in "cheese on toast" does not start "onion".
PREPOSITIONS = ("in", "on")


@dataclass(frozen=True)
class Term:
    """A query word with every form that satisfies it."""

    word: str
    is_required: bool = True
    is_initialism: bool = False
    # Forms that match a whole word.
    equivalents: frozenset[str] = frozenset()
    synonyms: frozenset[str] = frozenset()
    corrections: frozenset[str] = frozenset()
    # Forms that match the start of a word.
    prefixes: tuple[str, ...] = ()
    corrected_prefixes: tuple[str, ...] = ()
    # The word joined with its neighbours: "kitkat" for both terms of "kit kat".
    joined_forms: tuple[str, ...] = ()
    # The word split up: "kit" and "kat" for "kitkat".
    parts: tuple[str, ...] = ()


def create_terms(words: list[str]) -> list[Term]:
    filler_indexes = find_filler_indexes(words)
    has_only_filler = len(filler_indexes) == len(words)
    splits = split_joined_words(words)
    terms = []
    for index, word in enumerate(words):
        spellings = get_regional_spellings(word)
        # Before the last word, "c" in "vitamin c serum" and "2" in "2 milk" are complete.
        is_complete = index < len(words) - 1 and (
            len(word) == 1 or word.isdigit() or word in PREPOSITIONS
        )
        terms.append(
            Term(
                word=word,
                is_required=has_only_filler or index not in filler_indexes,
                equivalents=frozenset(spellings.union(*map(get_inflections, spellings))),
                synonyms=frozenset(get_synonyms(word)),
                prefixes=() if is_complete else tuple(sorted(spellings)),
                joined_forms=create_joined_forms(words, index),
                parts=tuple(splits.get(word, ())),
            )
        )
    return terms


def create_joined_forms(words: list[str], index: int) -> tuple[str, ...]:
    """Joins the word at `index` with the previous word, with the next, and with all the others."""
    word_runs = (words[max(index - 1, 0) : index + 1], words[index : index + 2], words)
    return tuple(sorted({"".join(run) for run in word_runs if len(run) > 1}))


def add_corrections(terms: list[Term], corrections: dict[str, Corrections]) -> list[Term]:
    corrected_terms = []
    for term in terms:
        words, are_prefixes = corrections.get(term.word, Corrections([], are_prefixes=False))
        corrected_terms.append(
            replace(
                term,
                corrections=frozenset(words).union(*map(get_inflections, words)),
                corrected_prefixes=tuple(words) if are_prefixes else (),
            )
        )
    return corrected_terms


def format_tsquery(terms: list[Term]) -> str:
    """Terms hold only letters and digits, so no lexeme needs quoting."""
    return " & ".join(f"({format_term(term)})" for term in terms if term.is_required)


def format_term(term: Term) -> str:
    prefixes = term.prefixes + term.corrected_prefixes
    whole_words = term.equivalents | term.synonyms | term.corrections
    lexemes = {*map(get_prefix_lexeme, prefixes)}
    lexemes.update(
        get_whole_word_lexeme(word) for word in whole_words if not word.startswith(prefixes)
    )
    # A truncated joined form could equal its first word, and so satisfy the second by itself.
    lexemes.update(
        form if len(form) <= MAX_PREFIX_LENGTH else get_whole_word_lexeme(form)
        for form in term.joined_forms
    )
    if term.parts:
        lexemes.add(format_parts(term.parts))
    if term.is_initialism:
        lexemes.add(format_parts((*term.parts[:-1], f"{term.parts[-1]}s")))
    return " | ".join(sorted(lexemes))


def format_parts(parts: tuple[str, ...]) -> str:
    return " & ".join(map(get_whole_word_lexeme, parts))
