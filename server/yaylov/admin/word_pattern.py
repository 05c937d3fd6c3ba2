"""Regular expressions that find a word in any spelling with the same normalised form.

One pattern is several times faster than normalising the text of every row.
"""

import re

from yaylov.core.search_text import (
    APOSTROPHE_PATTERN,
    CYRILLIC_LETTERS,
    CYRILLIC_TO_LATIN,
    normalize_search_text,
)

# The parts of a normalised word that have a Cyrillic spelling other than letter by letter.
CYRILLIC_PATTERNS = {
    "sh": "(?:[шщ]|сҳ)",
    "ch": "ч",
    "ts": "(?:ц|тс)",
    "yu": "(?:ю|йу)",
    "ya": "(?:я|йа)",
    "e": "(?:[еёэ]|й[еоў])",
}
TOKEN_PATTERN = re.compile("|".join([*CYRILLIC_PATTERNS, "."]))


def build_latin_pattern(normalized_word: str, *, has_apostrophes: bool) -> str:
    apostrophes = f"{APOSTROPHE_PATTERN.pattern}*" if has_apostrophes else ""
    return apostrophes.join(
        f"(?:e|y{apostrophes}[oe])" if letter == "e" else re.escape(letter)
        for letter in normalized_word
    )


def build_cyrillic_token_pattern(token: str) -> str:
    letters = "".join(
        letter for letter in CYRILLIC_LETTERS if CYRILLIC_TO_LATIN[ord(letter)] == token
    )
    if letters or token in CYRILLIC_PATTERNS:
        return CYRILLIC_PATTERNS.get(token, f"[{letters}]") + "[ъь]?"
    return re.escape(token)


def build_word_pattern(word: str, *, has_apostrophes: bool) -> str:
    """`has_apostrophes` is false for a text from which they were removed."""
    normalized_word = normalize_search_text(word)
    latin_pattern = build_latin_pattern(normalized_word, has_apostrophes=has_apostrophes)
    tokens = TOKEN_PATTERN.findall(normalized_word)
    cyrillic_pattern = "".join(map(build_cyrillic_token_pattern, tokens))
    return f"{re.escape(word)}|{latin_pattern}|{cyrillic_pattern}"
