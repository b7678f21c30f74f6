"""Validates a whole query string with one Pydantic call.

FastAPI's Query() models inspect every field's annotation on each request, which took 30% of the
time of GET /works. Remove this module when FastAPI caches that inspection.
"""

from typing import Any, TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError

from geolda.errors import InvalidFieldsError

SCHEMA_REFERENCE_TEMPLATE = "#/components/schemas/{model}"

Model = TypeVar("Model", bound=BaseModel)


def parse_query_string(request: Request, model: type[Model]) -> Model:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        message_by_field = {str(detail["loc"][0]): detail["msg"] for detail in error.errors()}
        raise InvalidFieldsError(message_by_field) from error


def describe_query_string(model: type[BaseModel]) -> dict[str, Any]:
    """Return a route's `openapi_extra`. Every field of `model` must be optional."""
    schemas = model.model_json_schema(ref_template=SCHEMA_REFERENCE_TEMPLATE)["properties"]
    return {
        "parameters": [{"name": name, "in": "query", "schema": schemas[name]} for name in schemas]
    }
