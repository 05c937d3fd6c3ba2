from datetime import datetime
from typing import Any

from yaylov.core.schemas import ApiModel


class AccountExport(ApiModel):
    exported_at: datetime
    # The rows of each kind, such as `animals` or `orders`.
    sections: dict[str, list[dict[str, Any]]]
