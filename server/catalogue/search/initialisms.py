"""Turns the letters of a name such as "M&M's" or "e.l.f." into one term."""

from catalogue.search.query import Term


def merge_initials(terms: list[Term]) -> list[Term]:
    words = [term.word for term in terms]
    merged_terms = []
    index = 0
    while index < len(terms):
        end_index = find_initialism_end(words, index)
        run = terms[index:end_index]
        merged_terms.append(create_initialism_term(run) if len(run) > 1 else terms[index])
        index = end_index
    return merged_terms


def find_initialism_end(words: list[str], start_index: int) -> int:
    """Returns the index after the initials that start at `start_index`, or after that one word."""
    end_index = start_index + 1
    if is_letter(words[start_index]):
        for index, word in enumerate(words[end_index:], end_index):
            # The last initial may be possessive or plural.
            if is_letter(word) or is_letter(word.removesuffix("s")):
                end_index = index + 1
            if not is_letter(word) and word != "and":
                break
    return end_index


def is_letter(word: str) -> bool:
    return len(word) == 1 and word.isalpha()


def create_initialism_term(terms: list[Term]) -> Term:
    initials = tuple(term.word for term in terms if term.word != "and")
    word = "".join(initials)
    return Term(
        word=word, equivalents=frozenset({word, f"{word}s"}), parts=initials, is_initialism=True
    )
