"""The base class and the field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tangent.clock import get_current_time

EARLIEST_ACTION_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_MEDIA_SECONDS = 1_000_000


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def clamp_action_time(action_time: datetime) -> datetime:
    return min(max(action_time, EARLIEST_ACTION_TIME), get_current_time()).astimezone(UTC)


# The time of a user's action. It is never in the future, so a wrong clock cannot freeze a record.
ActionTime = Annotated[AwareDatetime, AfterValidator(clamp_action_time)]
Identifier = Annotated[str, Field(min_length=1, max_length=64)]
MediaSeconds = Annotated[float, Field(ge=0, le=MAX_MEDIA_SECONDS)]


class ErrorDetail(Schema):
    code: str
    message: str


class ErrorResponse(Schema):
    error: ErrorDetail
