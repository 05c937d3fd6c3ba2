"""The server's port of the app's `text/search.ts`. Both pass `text/searchVectors.json`."""

import re
import unicodedata

CYRILLIC_LETTERS = "абвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳ"
LATIN_SPELLINGS = "a,b,v,g,d,e,yo,j,z,i,y,k,l,m,n,o,p,r,s,t,u,f,x,ts,ch,sh,sh,,i,,e,yu,ya,o,q,g,h"
CYRILLIC_TO_LATIN = str.maketrans(
    dict(zip(CYRILLIC_LETTERS, LATIN_SPELLINGS.split(","), strict=True))
)
# U+0435 is "ye" unless it follows a Cyrillic consonant.
IOTATED_E_PATTERN = re.compile("(?<![бвгджзйклмнпрстфхцчшщықғҳ])\u0435")
APOSTROPHE_PATTERN = re.compile("['`\u2018\u2019\u02bb\u02bc\u00b4\u02b9\u2032]")
# JavaScript's \s, which differs from Python's.
WHITESPACE_PATTERN = re.compile(r"(?:[^\S\x1c-\x1f\x85]|\ufeff)+")


def normalize_search_text(text: str) -> str:
    """Return lower-case Latin with no apostrophes and single spaces."""
    text = unicodedata.normalize("NFC", text).lower()
    text = IOTATED_E_PATTERN.sub("ye", text).translate(CYRILLIC_TO_LATIN)
    text = APOSTROPHE_PATTERN.sub("", text)
    # U+0451 equals "e" in Russian and "yo" in Uzbek, so all spellings share one form.
    text = re.sub("y[oe]", "e", text)
    return WHITESPACE_PATTERN.sub(" ", text).strip(" ")
