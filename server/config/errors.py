"""Gives every error response the shape `{code, detail}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, serializers, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="A stable identifier, such as `not_found`.")
    detail = serializers.CharField(help_text="A description for developers.")


class DatabaseUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable. Retry the request."


class RequestTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = f"The body must have at most {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("database request failed", exc_info=exception)
        exception = DatabaseUnavailableError()
    elif isinstance(exception, RequestDataTooBig):
        exception = RequestTooLargeError()

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = {"code": "invalid", "detail": next(flatten_errors(exception.detail))}
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": str(detail)}
    return response


def flatten_errors(errors: object, path: tuple[str, ...] = ()) -> Iterator[str]:
    """Yields each validation message, prefixed with the path of its field."""
    if isinstance(errors, dict):
        for key, value in errors.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_errors(value, (*path, str(key)) if is_field else path)
    elif isinstance(errors, list):
        for value in errors:
            yield from flatten_errors(value, path)
    else:
        yield f"{'.'.join(path)}: {errors}" if path else str(errors)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No route matches the path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Internal server error."}, status=500)
