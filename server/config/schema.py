from typing import Any

from drf_spectacular.openapi import AutoSchema

from config.errors import ApiErrorSerializer


class ApiSchema(AutoSchema):
    """Declares `ApiError` as the body of every 4xx and 5xx response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ApiErrorSerializer(), "response")
            for status_range, description in (("4XX", "Client error"), ("5XX", "Server error")):
                operation["responses"][status_range] = {
                    "description": description,
                    "content": {"application/json": {"schema": error_component.ref}},
                }
        return operation
