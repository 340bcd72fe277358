"""The base of every request and response body."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from sketchtally.core.errors import ErrorCode


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
