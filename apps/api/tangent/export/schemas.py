from datetime import datetime
from typing import Any

from pydantic import Field

from tangent.http.schemas import Schema


class UserDataExport(Schema):
    exported_at: datetime
    tables: dict[str, list[dict[str, Any]]] = Field(description="The user's rows by table.")
    item_titles: dict[str, str] = Field(description="The title for each `itemId` in `tables`.")
