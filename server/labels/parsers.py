from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from rest_framework.exceptions import ParseError
from rest_framework.parsers import DataAndFiles, MultiPartParser

from labels.errors import PhotoTooLargeError

MAX_DISCARDED_BYTES = 64 * 1024 * 1024
DISCARD_CHUNK_BYTES = 256 * 1024


class PhotoUploadParser(MultiPartParser):
    """Rejects a body that is too large for the in-memory upload handler."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> "DataAndFiles[Any, Any]":
        content_length = int((parser_context or {})["request"].META["CONTENT_LENGTH"])
        if content_length > settings.FILE_UPLOAD_MAX_MEMORY_SIZE:
            # A client that is still sending sees a reset connection, not the response.
            if content_length <= MAX_DISCARDED_BYTES:
                while stream.read(DISCARD_CHUNK_BYTES):
                    pass
            raise PhotoTooLargeError(
                f"The request must have at most {settings.FILE_UPLOAD_MAX_MEMORY_SIZE} bytes; "
                f"received {content_length}."
            )
        try:
            return super().parse(stream, media_type, parser_context)
        except (RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent) as error:
            raise ParseError("The form must hold one file, in the field photo.") from error
