import json
from pathlib import Path

import pytest

from yaylov.core.search_text import normalize_search_text

VECTORS_PATH = Path(__file__).parents[3] / "packages/common/src/text/searchVectors.json"


@pytest.mark.parametrize(("text", "expected"), json.loads(VECTORS_PATH.read_bytes()).items())
def test_normalization_matches_the_apps(text, expected):
    assert normalize_search_text(text) == expected
